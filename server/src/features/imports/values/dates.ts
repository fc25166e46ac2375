import { isCalendarDate, SPREADSHEET_EPOCH } from '@crm/domain/rules/calendar-date';
import { MILLISECONDS_PER_DAY } from '@crm/domain/rules/durations';
import type { ParsedComponents } from 'chrono-node';
import * as de from 'chrono-node/de';
import * as en from 'chrono-node/en';
import * as es from 'chrono-node/es';
import * as fr from 'chrono-node/fr';
import * as it from 'chrono-node/it';
import * as nl from 'chrono-node/nl';
import * as pt from 'chrono-node/pt';
import type { Cell } from '../files/table.ts';

export type DateOrder = 'dmy' | 'mdy';

export interface ParsedDate {
  date: string;
  /** `HH:MM` local time; null when the cell has none. */
  time: string | null;
  /** Set when the cell states its own offset from UTC. */
  instant: string | null;
}

const PARSERS = [en, de, fr, es, pt, it, nl].map((locale) => locale.strict);
const MAX_TEXT_LENGTH = 64;
const YEAR_LAST = /(?<![\d:/.-])(\d\d?)([/.-]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const YEAR_FIRST = /^(\d{4})(?:[/.年-] ?(\d\d?)[/.月-] ?(\d\d?)[日.]?|(\d\d)(\d\d))(?!\d)/;
const PLAIN_TIME = /^[ T](([01]\d|2[0-3]):[0-5]\d)(:[0-5]\d)?$/;
/** Days since the spreadsheet epoch; five digits cover the years 1927 to 2173. */
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const TWO_DIGIT_YEAR_PIVOT = 70;

function joinDate(year: string, month: string, day: string): string {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  return `${year.padStart(4, century)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function readYearLast(match: RegExpExecArray, order: DateOrder): string {
  const [, first = '', , second = '', year = ''] = match;
  return order === 'dmy' ? joinDate(year, second, first) : joinDate(year, first, second);
}

/** Lists the orders in which `cell` is a real date; none when the order makes no difference. */
export function listDateOrders(cell: Cell): DateOrder[] {
  const match = typeof cell === 'string' ? YEAR_LAST.exec(cell) : null;
  if (!match || readYearLast(match, 'dmy') === readYearLast(match, 'mdy')) return [];
  return (['dmy', 'mdy'] as const).filter((order) => isCalendarDate(readYearLast(match, order)));
}

function parseTimestamp(timestamp: number): ParsedDate {
  // Serial numbers carry floating-point error, so 20:09 can arrive as 20:08:59.999.
  const text = new Date(Math.round(timestamp / 1000) * 1000).toISOString();
  const time = text.includes('T00:00:00') ? null : text.slice(11, 16);
  return { date: text.slice(0, 10), time, instant: null };
}

function readComponents(components: ParsedComponents): ParsedDate {
  const getDigits = (name: 'year' | 'month' | 'day' | 'hour' | 'minute'): string =>
    String(components.get(name)).padStart(2, '0');
  const hasTime = components.isCertain('hour');
  return {
    date: joinDate(getDigits('year'), getDigits('month'), getDigits('day')),
    time: hasTime ? `${getDigits('hour')}:${getDigits('minute')}` : null,
    instant:
      hasTime && components.isCertain('timezoneOffset') ? components.date().toISOString() : null,
  };
}

/** Accepts only one complete date, with no digits left over: a range or a missing year fails. */
function parseDateText(text: string): ParsedDate | null {
  for (const parser of PARSERS) {
    const [result] = parser.parse(text);
    if (!result || result.end || /\d/.test(text.replace(result.text, ''))) continue;
    const { start } = result;
    if (start.isCertain('year') && start.isCertain('month') && start.isCertain('day')) {
      return readComponents(start);
    }
  }
  return null;
}

function findNumericDate(text: string, order: DateOrder): { date: string; rest: string } | null {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    const [matchedText = '', year = '', month = '', day = ''] = yearFirst.filter(Boolean);
    return { date: joinDate(year, month, day), rest: text.slice(matchedText.length) };
  }
  const yearLast = YEAR_LAST.exec(text);
  if (!yearLast) return null;
  return {
    date: readYearLast(yearLast, order),
    rest: text.slice(yearLast.index + yearLast[0].length),
  };
}

function parseCell(cell: Cell, order: DateOrder): ParsedDate | null {
  if (cell instanceof Date) return parseTimestamp(cell.getTime());
  const text = String(cell).normalize('NFKC').replace(/\s/g, ' ');
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) return null;
  if (SERIAL_NUMBER.test(text)) {
    return parseTimestamp(
      SPREADSHEET_EPOCH + Number(text.replace(',', '.')) * MILLISECONDS_PER_DAY,
    );
  }
  // Numeric dates are resolved here, because chrono silently swaps an impossible day and month.
  const numeric = findNumericDate(text, order);
  if (!numeric) return parseDateText(text);
  if (!isCalendarDate(numeric.date)) return null;
  if (numeric.rest === '') return { date: numeric.date, time: null, instant: null };
  // The commonest form of time is read directly, because chrono costs 50 µs a cell.
  const time = PLAIN_TIME.exec(numeric.rest)?.[1];
  if (time) return { date: numeric.date, time, instant: null };
  return parseDateText(numeric.date + numeric.rest);
}

/** Returns null for an impossible date, and for an ambiguous one when `order` is undefined. */
export function parseDate(cell: Cell, order: DateOrder | undefined): ParsedDate | null {
  const [onlyOrder = 'dmy', ...otherOrders] = order ? [order] : listDateOrders(cell);
  if (otherOrders.length > 0) return null;
  const parsed = parseCell(cell, onlyOrder);
  return parsed && isCalendarDate(parsed.date) ? parsed : null;
}

/** Returns `HH:MM`. A workbook stores a time as a Date, or as a fraction of a day. */
export function parseTime(cell: Cell): string | null {
  if (cell instanceof Date) return parseTimestamp(cell.getTime()).time ?? '00:00';
  if (typeof cell === 'number') {
    return cell >= 0 && cell < 1 ? parseTime(new Date(cell * MILLISECONDS_PER_DAY)) : null;
  }
  const text = cell.replace(/^(\d\d)[.h](\d\d)$/, '$1:$2');
  const [result] = text.length > MAX_TEXT_LENGTH ? [] : en.strict.parse(text);
  return result && !result.end ? readComponents(result.start).time : null;
}
