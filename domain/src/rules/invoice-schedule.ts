import type { DocumentLine } from '../entities/billing-document.ts';
import { computePercentage, computeTotals, type TaxGroup } from './totals.ts';
import { type BillingLines, createAmountLine, listUninvoicedLines } from './uninvoiced-lines.ts';

/** In minor units. Enough for any tax rate from 0.5% to 99.5%. */
const MAX_ADJUSTMENT = 51;

/**
 * Returns the amount nearest to `target` at which splitting `subtotal` in two leaves its tax
 * unchanged. Without one within `MAX_ADJUSTMENT`, the last invoice gets a rounding line instead.
 */
function findTaxNeutralAmount(target: number, subtotal: number, taxRate: number): number {
  const computeTax = (amount: number): number => computePercentage(amount, taxRate);
  for (let adjustment = 0; adjustment <= MAX_ADJUSTMENT; adjustment += 1) {
    for (const amount of [target - adjustment, target + adjustment]) {
      if (computeTax(amount) + computeTax(subtotal - amount) === computeTax(subtotal))
        return amount;
    }
  }
  return target;
}

/** Each target is cumulative, so that one instalment's adjustment does not carry into the next. */
function splitTaxGroup({ subtotal, taxRate }: TaxGroup, percents: readonly number[]): number[] {
  let cumulativePercent = 0;
  let allocatedAmount = 0;
  return percents.map((percent) => {
    cumulativePercent += percent;
    const target = computePercentage(subtotal, cumulativePercent) - allocatedAmount;
    const amount = findTaxNeutralAmount(target, subtotal - allocatedAmount, taxRate);
    allocatedAmount += amount;
    return amount;
  });
}

/**
 * Splits what is not invoiced yet into the lines of one invoice for each of `instalmentPercents`,
 * and of a final invoice that lists the services and deducts the others.
 */
export function buildInvoiceSchedule(
  billing: BillingLines,
  instalmentPercents: readonly number[],
): DocumentLine[][] {
  const splits = computeTotals(listUninvoicedLines(billing)).taxGroups.map((group) => ({
    taxRate: group.taxRate,
    amounts: splitTaxGroup(group, instalmentPercents),
  }));
  const instalments = instalmentPercents.map((percent, index) => {
    const description = `${index === 0 ? 'Deposit' : `Instalment ${index + 1}`} (${percent}%)`;
    return splits
      .map(({ amounts, taxRate }) => createAmountLine(description, amounts[index] ?? 0, taxRate))
      .filter((line) => line.price !== 0);
  });
  const invoicedLines = [...billing.invoicedLines, ...instalments];
  return [...instalments, listUninvoicedLines({ ...billing, invoicedLines })];
}
