import { groupBy, sumBy } from '../collections.ts';
import type { DocumentLine } from '../entities/billing-document.ts';
import { computeTotals } from './totals.ts';

const ROUNDING_DESCRIPTION = 'Tax rounding';

export interface BillingLines {
  serviceLines: readonly DocumentLine[];
  /** The lines of each draft or issued invoice of the event. */
  invoicedLines: readonly (readonly DocumentLine[])[];
}

export function createAmountLine(
  description: string,
  price: number,
  taxRate: number,
): DocumentLine {
  return { description, qty: 1, price, taxRate, serviceId: null };
}

function getLineKey({ description, qty, price, taxRate }: DocumentLine): string {
  return [qty, price, taxRate, description].join();
}

function isRoundingLine({ description, taxRate }: DocumentLine): boolean {
  return description === ROUNDING_DESCRIPTION && taxRate === 0;
}

/**
 * Returns the lines of the invoice that brings the event's invoices to exactly the total of its
 * services, tax included. A service that an invoice already lists unchanged is omitted; every other
 * invoiced amount, such as a deposit, is deducted once per tax rate.
 */
export function listUninvoicedLines({ serviceLines, invoicedLines }: BillingLines): DocumentLine[] {
  const unmatchedByKey = groupBy(
    invoicedLines.flat().filter((line) => !isRoundingLine(line)),
    getLineKey,
  );
  const lines: DocumentLine[] = [];
  for (const serviceLine of serviceLines) {
    const match = unmatchedByKey.get(getLineKey(serviceLine))?.pop();
    if (!match) lines.push(serviceLine);
  }

  const unmatchedLines = [...unmatchedByKey.values()].flat();
  for (const { subtotal, taxRate } of computeTotals(unmatchedLines).taxGroups) {
    if (subtotal > 0) lines.push(createAmountLine('Invoiced separately', -subtotal, taxRate));
    // An invoice deducts a deposit that has since been voided.
    if (subtotal < 0) lines.push(createAmountLine('Remaining balance', -subtotal, taxRate));
  }

  // Each invoice rounds its own tax, so their sum can differ from the tax on the whole.
  const invoicedTotal = sumBy([...invoicedLines, lines], (part) => computeTotals(part).total);
  const rounding = computeTotals(serviceLines).total - invoicedTotal;
  if (rounding !== 0) lines.push(createAmountLine(ROUNDING_DESCRIPTION, rounding, 0));
  return lines;
}
