import { addDays } from '@crm/domain/rules/calendar-date';
import { getZonedDate, toInstant } from '@crm/domain/rules/time-zone';

/** The machine's zone, so that "today" in the sample is also today on the dashboard. */
export const TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const AREA_CODES = [212, 646, 718, 917, 201, 203, 617, 415];
const NUMBERS_PER_AREA_CODE = 100;

export function getRelativeDate(dayOffset: number): string {
  return addDays(getZonedDate(new Date().toISOString(), TIME_ZONE), dayOffset);
}

export function getRelativeInstant(dayOffset: number, time = '10:00'): string {
  return toInstant(getRelativeDate(dayOffset), time, TIME_ZONE);
}

export function toCents(dollars: number): number {
  return Math.round(dollars * 100);
}

/** 555-0100 to 555-0199 are reserved for fiction. `index` is from 0 to 799. */
export function getFictionalPhone(index: number): string {
  const areaCode = AREA_CODES[Math.floor(index / NUMBERS_PER_AREA_CODE)];
  return `+1${areaCode}55501${String(index % NUMBERS_PER_AREA_CODE).padStart(2, '0')}`;
}
