import { groupBy, sumBy } from '../collections.ts';
import { computeLineTotal, divideRounded } from './money.ts';

/** A line of a quote or an invoice, or an event's service line. */
export interface PricedLine {
  qty: number;
  price: number;
  /** In percent. */
  taxRate: number;
}

export interface TaxGroup {
  taxRate: number;
  subtotal: number;
  tax: number;
}

export interface Totals {
  subtotal: number;
  tax: number;
  total: number;
  /** One for each rate in use, 0 included, sorted by rate. */
  taxGroups: TaxGroup[];
}

/** `percent` has at most three decimals. The result is rounded once, in integer arithmetic. */
export function computePercentage(amount: number, percent: number): number {
  return divideRounded(BigInt(amount) * BigInt(Math.round(percent * 1000)), 100_000n);
}

/** Each line is rounded once, and tax once per rate, on the sum of that rate's lines. */
export function computeTotals(lines: readonly PricedLine[]): Totals {
  const taxGroups = [...groupBy(lines, (line) => line.taxRate)]
    .map(([taxRate, rateLines]): TaxGroup => {
      const subtotal = sumBy(rateLines, computeLineTotal);
      return { taxRate, subtotal, tax: computePercentage(subtotal, taxRate) };
    })
    .sort((left, right) => left.taxRate - right.taxRate);
  const subtotal = sumBy(taxGroups, (group) => group.subtotal);
  const tax = sumBy(taxGroups, (group) => group.tax);
  return { subtotal, tax, total: subtotal + tax, taxGroups };
}

/**
 * Splits `amount` in proportion to `weights`, which are integers with a positive sum. Running
 * totals are rounded instead of the parts, so the parts always add up to `amount`.
 */
export function allocateAmount(amount: number, weights: readonly number[]): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + BigInt(weight), 0n);
  let cumulativeWeight = 0n;
  let allocatedAmount = 0;
  return weights.map((weight) => {
    cumulativeWeight += BigInt(weight);
    const part = divideRounded(BigInt(amount) * cumulativeWeight, totalWeight) - allocatedAmount;
    allocatedAmount += part;
    return part;
  });
}
