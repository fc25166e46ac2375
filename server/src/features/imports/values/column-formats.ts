import type { ImportOptions, ImportQuestion } from '@crm/domain/api/imports';
import { listDistinct } from '@crm/domain/collections';
import type { DecimalSeparator } from '@crm/domain/rules/decimal';
import type { Column } from '../columns.ts';
import { type Cell, formatCell, type TableRow } from '../files/table.ts';
import { type DateOrder, listDateOrders } from './dates.ts';
import { findDecimalSeparator } from './numbers.ts';

const DATE_ORDER_OPTIONS = [
  { value: 'dmy', label: 'Day first (31/12)' },
  { value: 'mdy', label: 'Month first (12/31)' },
];
const SEPARATOR_OPTIONS = [
  { value: '.', label: 'Decimal point (1,234.5)' },
  { value: ',', label: 'Decimal comma (1.234,5)' },
];

function getOnlyValue<Value>(values: (Value | null | undefined)[]): Value | undefined {
  const distinctValues = listDistinct(values);
  return distinctValues.length === 1 ? distinctValues[0] : undefined;
}

/** Infers each column's date and number format from all its cells, or records a question. */
export class ColumnFormats {
  readonly questionByParameter = new Map<string, ImportQuestion>();
  readonly #rows: readonly TableRow[];
  readonly #options: ImportOptions;
  readonly #dateOrderByColumn = new Map<Column, DateOrder | undefined>();
  readonly #separatorByColumn = new Map<Column, DecimalSeparator | undefined>();

  constructor(rows: readonly TableRow[], options: ImportOptions) {
    this.#rows = rows;
    this.#options = options;
  }

  getDateOrder(column: Column): DateOrder | undefined {
    if (!this.#dateOrderByColumn.has(column)) {
      this.#dateOrderByColumn.set(column, this.#inferDateOrder(column));
    }
    return this.#options.dateOrder ?? this.#dateOrderByColumn.get(column);
  }

  getDecimalSeparator(column: Column): DecimalSeparator | undefined {
    return this.#options.decimalSeparator ?? this.#inferSeparator(column);
  }

  reportAmbiguousNumber(column: Column, cell: Cell): void {
    if (this.#inferSeparator(column)) return;
    const message = `"${formatCell(cell)}" under ${column.header} could be two amounts. Choose how decimals are written.`;
    this.#addQuestion('decimalSeparator', message, SEPARATOR_OPTIONS);
  }

  #listCells({ index }: Column): Cell[] {
    return this.#rows.map(({ cells }) => cells[index] ?? '');
  }

  #inferSeparator(column: Column): DecimalSeparator | undefined {
    if (!this.#separatorByColumn.has(column)) {
      const separators = this.#listCells(column).map(findDecimalSeparator);
      this.#separatorByColumn.set(column, getOnlyValue(separators));
    }
    return this.#separatorByColumn.get(column);
  }

  #inferDateOrder(column: Column): DateOrder | undefined {
    const cells = this.#listCells(column);
    const ordersByRow = cells.map(listDateOrders);
    const order = getOnlyValue(ordersByRow.map(getOnlyValue));
    const ambiguousCell = cells[ordersByRow.findIndex((orders) => orders.length > 1)];
    if (order === undefined && ambiguousCell !== undefined) {
      const message = `"${formatCell(ambiguousCell)}" under ${column.header} could be two dates. Choose whether the day or the month comes first.`;
      this.#addQuestion('dateOrder', message, DATE_ORDER_OPTIONS);
    }
    return order;
  }

  #addQuestion(
    parameter: ImportQuestion['parameter'],
    message: string,
    options: ImportQuestion['options'],
  ): void {
    if (this.questionByParameter.has(parameter)) return;
    const answer = this.#options[parameter] ?? null;
    this.questionByParameter.set(parameter, { parameter, message, options, answer });
  }
}
