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
  return { description, qty: 1, price, taxRate, serviceId: null, isCalculated: true };
}

function getLineKey({ description, qty, price, taxRate }: DocumentLine): string {
  return [qty, price, taxRate, description].join();
}

function isRoundingLine({ description, taxRate }: DocumentLine): boolean {
  return description === ROUNDING_DESCRIPTION && taxRate === 0;
}

/** Multiset difference: each of `removedLines` removes at most one of `lines`. */
function subtractLines(
  lines: readonly DocumentLine[],
  removedLines: readonly DocumentLine[],
  getKey = getLineKey,
): DocumentLine[] {
  const removedByKey = groupBy(removedLines, getKey);
  return lines.filter((line) => removedByKey.get(getKey(line))?.pop() === undefined);
}

/**
 * Returns those of one invoice's `lines` that stand for no service. A line with the name of an
 * uninvoiced service stands for that service, whatever its amount. `invoicedLines` includes `lines`.
 */
export function listLinesWithoutService(
  { serviceLines, invoicedLines }: BillingLines,
  lines: readonly DocumentLine[],
): DocumentLine[] {
  const otherInvoiceLines = subtractLines(invoicedLines.flat(), lines);
  const openServices = subtractLines(serviceLines, otherInvoiceLines);
  const unmatchedLines = subtractLines(lines, openServices).filter((line) => !line.isCalculated);
  const uninvoicedServices = subtractLines(openServices, lines);
  return subtractLines(unmatchedLines, uninvoicedServices, (line) => line.description);
}

/**
 * Returns the lines of the invoice that brings the event's invoices to exactly the total of its
 * services, tax included. A service that an invoice already lists unchanged is omitted; every other
 * invoiced amount, such as a deposit, is deducted once per tax rate.
 */
export function listUninvoicedLines({ serviceLines, invoicedLines }: BillingLines): DocumentLine[] {
  const billedLines = invoicedLines.flat().filter((line) => !isRoundingLine(line));
  const lines = subtractLines(serviceLines, billedLines);

  const unmatchedLines = subtractLines(billedLines, serviceLines);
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
