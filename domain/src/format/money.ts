import { getCurrencyDigits } from '../rules/currency.ts';
import { type Money, toMajorUnits } from '../rules/money.ts';

const COMPACT_UNITS = [
  { threshold: 1e9, divisor: 1e9, suffix: 'B' },
  { threshold: 1e6, divisor: 1e6, suffix: 'M' },
  { threshold: 1e4, divisor: 1e3, suffix: 'k' },
];

const formatByKey = new Map<string, Intl.NumberFormat>();

/** An undefined `locale` means the device's. */
function getCurrencyFormat(
  currency: string,
  digitCount: number,
  locale?: string,
): Intl.NumberFormat {
  const key = [currency, digitCount, locale].join();
  const format =
    formatByKey.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formatByKey.set(key, format);
  return format;
}

/** Always shows the currency's decimals, as documents and tables do. */
export function formatExactMoney(amount: number, currency: string, locale?: string): string {
  return getCurrencyFormat(currency, getCurrencyDigits(currency), locale).format(
    toMajorUnits(amount, currency),
  );
}

/** Omits the decimals of a whole amount. */
export function formatMoney(amount: number, currency: string): string {
  const majorUnits = toMajorUnits(amount, currency);
  if (!Number.isInteger(majorUnits)) return formatExactMoney(amount, currency);
  return getCurrencyFormat(currency, 0).format(majorUnits);
}

/** Gives "$27.4k". Hermes on iOS lacks `notation: 'compact'`. */
export function formatCompactMoney(amount: number, currency: string): string {
  const majorUnits = toMajorUnits(amount, currency);
  const unit = COMPACT_UNITS.find(({ threshold }) => Math.abs(majorUnits) >= threshold);
  if (!unit) return formatMoney(amount, currency);
  const scaled = Math.round((majorUnits / unit.divisor) * 10) / 10;
  const digitCount = Math.abs(scaled) >= 100 || Number.isInteger(scaled) ? 0 : 1;
  const text = getCurrencyFormat(currency, digitCount).format(scaled);
  // The suffix goes after the last digit, because some locales put the symbol at the end.
  return /\d/.test(text)
    ? text.replace(/\d(?=\D*$)/, `$&${unit.suffix}`)
    : formatMoney(amount, currency);
}

/** Amounts in different currencies are listed, never added. */
export function formatTotals(totals: readonly Money[], format = formatMoney): string {
  return totals.map(({ amount, currency }) => format(amount, currency)).join(' · ');
}
