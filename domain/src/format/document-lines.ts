import type { DocumentLine } from '../entities/billing-document.ts';
import { computeLineTotal } from '../rules/money.ts';
import { computeTotals } from '../rules/totals.ts';
import { joinDetails } from './labels.ts';
import { formatExactMoney } from './money.ts';

interface PricedDocument {
  lines: readonly DocumentLine[];
  currency: string;
}

export interface LineRow {
  /** The line's position, which is its only identity. */
  index: number;
  description: string;
  qty: string;
  price: string;
  taxRate: string;
  amount: string;
  /** Quantity, price and tax rate in one text, for narrow screens. */
  details: string;
}

export interface TotalRow {
  label: string;
  value: string;
  isStrong?: boolean;
}

/** An undefined `locale` means the device's. */
export function formatLineRows({ lines, currency }: PricedDocument, locale?: string): LineRow[] {
  const numberFormat = new Intl.NumberFormat(locale);
  return lines.map((line, index) => {
    const qty = numberFormat.format(line.qty);
    const price = formatExactMoney(line.price, currency, locale);
    const taxRate = `${numberFormat.format(line.taxRate)}%`;
    return {
      index,
      description: line.description,
      qty,
      price,
      taxRate,
      amount: formatExactMoney(computeLineTotal(line), currency, locale),
      details: joinDetails(
        !line.discount && !line.isCalculated && `${qty} × ${price}`,
        line.taxRate > 0 && `${taxRate} tax`,
      ),
    };
  });
}

export function formatTotalRows(
  { lines, currency, paidAmount = 0 }: PricedDocument & { paidAmount?: number },
  locale?: string,
): TotalRow[] {
  const formatAmount = (amount: number): string => formatExactMoney(amount, currency, locale);
  const { subtotal, total, taxGroups } = computeTotals(lines);
  const taxRows = taxGroups
    .filter((group) => group.taxRate > 0)
    .map((group) => {
      const label = `Tax ${group.taxRate.toLocaleString(locale)}%`;
      return {
        label: taxGroups.length > 1 ? `${label} of ${formatAmount(group.subtotal)}` : label,
        value: formatAmount(group.tax),
      };
    });

  const rows: TotalRow[] = [];
  if (taxRows.length > 0)
    rows.push({ label: 'Subtotal', value: formatAmount(subtotal) }, ...taxRows);
  rows.push({ label: 'Total', value: formatAmount(total), isStrong: true });
  if (paidAmount !== 0) {
    rows.push(
      { label: 'Paid', value: formatAmount(paidAmount) },
      {
        label: paidAmount > total ? 'Overpaid' : 'Still to pay',
        value: formatAmount(Math.abs(total - paidAmount)),
        isStrong: true,
      },
    );
  }
  return rows;
}
