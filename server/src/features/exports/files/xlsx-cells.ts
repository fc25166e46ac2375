import { SPREADSHEET_EPOCH } from '@crm/domain/rules/calendar-date';
import { getCurrencyDigits } from '@crm/domain/rules/currency';
import { MILLISECONDS_PER_DAY } from '@crm/domain/rules/durations';
import { toMajorUnits } from '@crm/domain/rules/money';
import type { Cell } from './sheet.ts';

/** Excel reports a workbook with a longer cell as damaged. */
const MAX_TEXT_LENGTH = 32_767;
const ENTITY_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};
/** Markup, what XML cannot hold, and an underscore that would be parsed as the start of an escape. */
const ESCAPED_CHARACTER = /[&<>"\uFFFE\uFFFF]|(?![\t\n])\p{Cc}|_(?=x\p{AHex}{4})/gu;

const DATE_FORMAT = 'd mmm yyyy';
const DATE_TIME_FORMAT = 'd mmm yyyy hh:mm';
const PERCENT_FORMAT = '0.0%';
const TEXT_FORMAT = '@';
/** Indexed by the currency's number of decimals. */
const AMOUNT_FORMATS = ['#,##0', '#,##0.0', '#,##0.00', '#,##0.000'];

/** A cell's style is the index of its format in this list. */
export const NUMBER_FORMATS = [
  'General',
  TEXT_FORMAT,
  DATE_FORMAT,
  DATE_TIME_FORMAT,
  PERCENT_FORMAT,
  ...AMOUNT_FORMATS,
];
const HEADER_STYLE_INDEX = NUMBER_FORMATS.length;

export function escapeText(text: string): string {
  return text.replace(
    ESCAPED_CHARACTER,
    (character) =>
      ENTITY_BY_CHARACTER[character] ??
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** An inline string is never evaluated, whatever it begins with. */
function renderText(address: string, text: string, styleIndex: number): string {
  const content = escapeText(text.slice(0, MAX_TEXT_LENGTH));
  return `<c r="${address}" s="${styleIndex}" t="inlineStr"><is><t>${content}</t></is></c>`;
}

function renderNumber(address: string, value: number, format = 'General'): string {
  return `<c r="${address}" s="${NUMBER_FORMATS.indexOf(format)}"><v>${value}</v></c>`;
}

function toSerialNumber(timestamp: number): number {
  return (timestamp - SPREADSHEET_EPOCH) / MILLISECONDS_PER_DAY;
}

/** A whole serial number means a date without a time, so midnight is written as 00:00:01. */
function toSerialNumberWithTime(timestamp: number): number {
  const isMidnight = timestamp % MILLISECONDS_PER_DAY === 0;
  return toSerialNumber(isMidnight ? timestamp + 1000 : timestamp);
}

export function renderHeaderCell(address: string, header: string): string {
  return renderText(address, header, HEADER_STYLE_INDEX);
}

export function renderCell(address: string, cell: Cell): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return renderNumber(address, cell);
  if (typeof cell === 'string')
    return renderText(address, cell, NUMBER_FORMATS.indexOf(TEXT_FORMAT));
  switch (cell.kind) {
    case 'amount': {
      const format = AMOUNT_FORMATS[getCurrencyDigits(cell.currency)];
      return renderNumber(address, toMajorUnits(cell.amount, cell.currency), format);
    }
    case 'percent':
      return renderNumber(address, cell.ratio, PERCENT_FORMAT);
    case 'date':
      return renderNumber(address, toSerialNumber(Date.parse(cell.date)), DATE_FORMAT);
    case 'dateTime':
      return renderNumber(address, toSerialNumberWithTime(cell.localTimestamp), DATE_TIME_FORMAT);
  }
}
