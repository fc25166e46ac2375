import type { Discount, DocumentLine } from '../entities/billing-document.ts';
import { allocateAmount, computePercentage, computeTotals } from './totals.ts';

/** The lines without those that `applyDiscount` added. */
export function listItemLines(lines: readonly DocumentLine[]): DocumentLine[] {
  return lines.filter((line) => !line.discount);
}

export function findDiscount(lines: readonly DocumentLine[]): Discount | null {
  return lines.find((line) => line.discount)?.discount ?? null;
}

/**
 * Replaces the discount in `lines` with one negative line per tax rate, in proportion to that
 * rate's subtotal. A fixed amount is capped at the subtotal.
 */
export function applyDiscount(
  lines: readonly DocumentLine[],
  discount: Discount | null,
): DocumentLine[] {
  const itemLines = listItemLines(lines);
  const { subtotal, taxGroups } = computeTotals(itemLines);
  if (!discount || subtotal <= 0) return itemLines;

  const isPercent = discount.kind === 'percent';
  const amount = isPercent
    ? computePercentage(subtotal, discount.value)
    : Math.min(discount.value, subtotal);
  const chargedGroups = taxGroups.filter((group) => group.subtotal > 0);
  const parts = allocateAmount(
    amount,
    chargedGroups.map((group) => group.subtotal),
  );
  const discountLines = chargedGroups.map(({ taxRate }, index): DocumentLine => ({
    description: isPercent ? `Discount (${discount.value}%)` : 'Discount',
    qty: 1,
    price: 0 - (parts[index] ?? 0),
    taxRate,
    serviceId: null,
    discount,
  }));
  return [...itemLines, ...discountLines.filter((line) => line.price < 0)];
}
