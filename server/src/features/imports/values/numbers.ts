import { groupBy } from '@crm/domain/collections';
import { CURRENCY_CODES, isCurrencyCode } from '@crm/domain/rules/currency';
import { type DecimalSeparator, parseDecimal, type ParsedDecimal } from '@crm/domain/rules/decimal';
import { type Cell, formatCell } from '../files/table.ts';

const MAX_TEXT_LENGTH = 64;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e[+-]?\d\d?$/i;
/** Splits "US$ 1,200.50" or "84,50 €" into the number and the text on each side. */
const AFFIXED_NUMBER =
  /^([\p{L}\p{Sc}]+\.?(?<!\p{Sc}\.))?\s*(.*?)(?:[.,/]-)?\s*([\p{L}\p{Sc}]+\.?)?$/u;
/** The "k" of "25k", which is also the kyat's symbol. */
const THOUSANDS_SUFFIX = /(?<=\d) ?k(?!\p{L})/iu;
/** Includes "$ -", as a spreadsheet's accounting format shows zero. */
const ZERO_TEXT = /^(free|\p{Sc}\s*-|-\s*\p{Sc})$/iu;
const COUNT_UNIT = /(?<=\d) ?(pcs?|pieces?|units?|nos?|ea|x|guests?|people|pax)\.?$/i;

function getCurrencySymbol(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const format = new Intl.NumberFormat('en-CA', { style: 'currency', currency, currencyDisplay });
  return format.formatToParts(0).find(({ type }) => type === 'currency')?.value ?? currency;
}

function buildSymbolIndex(): Map<string, { currency: string }[]> {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  const symbols = CURRENCY_CODES.flatMap((currency) => [
    { currency, symbol: getCurrencySymbol(currency, 'symbol') },
    { currency, symbol: getCurrencySymbol(currency, 'narrowSymbol') },
    { currency, symbol: currencyNames.of(currency) ?? currency },
  ]);
  // The first currency of a shared symbol is the one that it usually means.
  const usualSymbols = Object.entries({ $: 'USD', '£': 'GBP', Rs: 'INR', CA$: 'CAD', Fr: 'CHF' });
  return groupBy(
    [...usualSymbols.map(([symbol, currency]) => ({ currency, symbol })), ...symbols],
    ({ symbol }) => symbol.toUpperCase(),
  );
}

let symbolIndex: ReturnType<typeof buildSymbolIndex> | undefined;

interface AffixedNumber {
  digits: string;
  /** The prefix and the suffix, where present. */
  affixes: string[];
  isInThousands: boolean;
}

function splitAffixes(cell: Cell): AffixedNumber {
  const text = formatCell(cell).normalize('NFKC');
  const plainText = text.replace(THOUSANDS_SUFFIX, '');
  // A letter after a number is a magnitude, as in "5L" for five lakh, and not the lempira's symbol.
  const isUnreadable = text.length > MAX_TEXT_LENGTH || /\d ?[a-z]$/i.test(plainText);
  const match = isUnreadable ? null : AFFIXED_NUMBER.exec(plainText);
  const [, prefix, digits = '', suffix] = match ?? [];
  const affixes = [prefix, suffix].filter((affix) => affix !== undefined);
  return { digits, affixes, isInThousands: plainText !== text };
}

/** Lists the currencies that a code, a sign or an English name can mean. */
export function listNamedCurrencies(text: string): string[] {
  const key = text.replace('.', '').toUpperCase();
  if (key === '') return [];
  if (isCurrencyCode(key)) return [key];
  symbolIndex ??= buildSymbolIndex();
  return [...new Set(symbolIndex.get(key)?.map(({ currency }) => currency))];
}

/** Lists the currencies that the sign or code in `cell` can mean; none when it has no sign. */
export function listStatedCurrencies(cell: Cell): string[] {
  return listNamedCurrencies(splitAffixes(cell).affixes.at(-1) ?? '');
}

/** Reduces "12 pcs" to "12". Units that hold several, such as "sets", stay. */
export function removeCountUnit(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(COUNT_UNIT, '') : cell;
}

/** Returns the separator that `cell` proves to be the decimal one, if any. */
export function findDecimalSeparator(cell: Cell): DecimalSeparator | null {
  if (typeof cell !== 'string') return null;
  const separator = /([.,])\d{1,2}$/.exec(splitAffixes(cell).digits)?.[1];
  return separator === '.' || separator === ',' ? separator : null;
}

/** An amount that a formula computed is rounded as the spreadsheet shows it; a count is not. */
function scaleNumber(value: number, decimalCount: number): ParsedDecimal | null {
  // Fifteen significant digits remove floating-point error.
  const scaledValue = Number((value * 10 ** decimalCount).toPrecision(15));
  if (decimalCount === 0 && !Number.isInteger(scaledValue)) return null;
  return { scaledValue: Math.round(scaledValue), isAmbiguous: false };
}

/** `separator` is the column's decimal separator, if known. A currency sign is ignored. */
export function parseNumber(
  cell: Cell,
  decimalCount: number,
  separator: DecimalSeparator | undefined,
): ParsedDecimal | null {
  if (typeof cell === 'number') return scaleNumber(cell, decimalCount);
  if (ZERO_TEXT.test(formatCell(cell))) return scaleNumber(0, decimalCount);
  const { digits, affixes, isInThousands } = splitAffixes(cell);
  if (affixes.some((affix) => listNamedCurrencies(affix).length === 0)) return null;
  if (isInThousands) return parseDecimal(digits, decimalCount + 3, separator ?? '.');
  if (SCIENTIFIC_NOTATION.test(digits)) {
    return scaleNumber(Number(digits.replace(',', '.')), decimalCount);
  }

  // Beside "12.50", "1.234" has too many decimals; it is not 1,234.
  const [, fraction = '', ...otherGroups] = separator ? digits.split(separator) : [];
  if (otherGroups.length === 0 && /^\d{3}$/.test(fraction) && decimalCount < 3) {
    return parseDecimal(`${digits}0`, decimalCount, separator ?? '.');
  }
  return parseDecimal(digits.replace(/^\+/, ''), decimalCount, separator ?? '.');
}
