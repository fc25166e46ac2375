// Conversions between instants and the device's own zone.
import { addDays } from '@crm/domain/rules/calendar-date';

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

export function getDeviceDate(instant: string): string {
  const date = new Date(instant);
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

export function getDeviceToday(): string {
  return getDeviceDate(new Date().toISOString());
}

export function getDeviceTime(instant: string): string {
  const date = new Date(instant);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function fromDeviceTime(date: string, time: string): string {
  return new Date(`${date}T${time}:00`).toISOString();
}

export function getStartOfDay(date: string): string {
  return fromDeviceTime(date, '00:00');
}

/** Returns the first instant after the device's `date`. */
export function getEndOfDay(date: string): string {
  return getStartOfDay(addDays(date, 1));
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
