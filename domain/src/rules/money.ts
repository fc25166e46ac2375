import { groupBy, sumBy } from '../collections.ts';
import { getCurrencyDigits } from './currency.ts';

/** The largest single amount, in minor units. */
export const MAX_AMOUNT = 10_000_000_000_000;

export interface Money {
  currency: string;
  /** In the currency's minor unit. */
  amount: number;
}

/** Rounds a half away from zero, so that a negative line cancels its positive counterpart. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  const magnitude = dividend < 0n ? -dividend : dividend;
  const quotient = (magnitude * 2n + divisor) / (divisor * 2n);
  return Number(dividend < 0n ? -quotient : quotient);
}

/** `qty` has at most three decimals. The product is rounded once, in integer arithmetic. */
export function computeLineTotal({ qty, price }: { qty: number; price: number }): number {
  return divideRounded(BigInt(Math.round(qty * 1000)) * BigInt(price), 1000n);
}

export function toMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getCurrencyDigits(currency);
}

/** Sorted by currency. */
export function sumMoneyByCurrency(amounts: readonly Money[]): Money[] {
  return [...groupBy(amounts, (money) => money.currency)]
    .map(([currency, group]) => ({ currency, amount: sumBy(group, (money) => money.amount) }))
    .sort((left, right) => left.currency.localeCompare(right.currency));
}
