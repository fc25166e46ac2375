import { getCurrencyDigits } from '@crm/domain/rules/currency';
import { MAX_AMOUNT } from '@crm/domain/rules/money';
import { choosePhone, isFax } from '@crm/domain/rules/phone-choice';
import { toInstant } from '@crm/domain/rules/time-zone';
import type { Field, WriteContext } from '@crm/domain/schema/field';
import { emailField, MAX_COUNT, nameField, notesField } from '@crm/domain/schema/field-types';
import { labelsField, splitLabels } from '@crm/domain/schema/labels-field';
import * as v from 'valibot';
import type { Column } from '../columns.ts';
import { type Cell, formatCell, type TableRow } from '../files/table.ts';
import { toMatchKey } from '../match-key.ts';
import type { ColumnFormats } from './column-formats.ts';
import { parseDate, type ParsedDate, parseTime } from './dates.ts';
import {
  listNamedCurrencies,
  listStatedCurrencies,
  parseNumber,
  removeCountUnit,
} from './numbers.ts';

const MAX_QUOTED_LENGTH = 60;
const MAX_VALUES_PER_CELL = 20;
/** The local time given to a date that has none. */
const DEFAULT_TIME = '09:00';
/** A display name before `<`, or a label such as `mailto:`. */
const EMAIL_PREFIX = /^[^@]*[<:]\s*/;
const DAMAGED_TEXT =
  /\uFFFD|(?!\s)\p{Cc}|^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR|SPILL|CALC)!)$/u;

export interface SheetContext extends WriteContext {
  columnsByField: Map<string | null, Column[]>;
  formats: ColumnFormats;
  /** The extra fields that have a column. */
  mappedExtraFields: string[];
}

interface Entry {
  column: Column;
  cell: Cell;
}

function validateText(field: Field<string>, text: string): string | null {
  const result = v.safeParse(field.schema, text.normalize());
  return result.success && !DAMAGED_TEXT.test(text) ? result.output : null;
}

function parseName({ cell }: Entry): string | null {
  return validateText(nameField, formatCell(cell).replaceAll('\u200B', '').replace(/\s/g, ' '));
}

function parseEmail({ cell }: Entry): string | null {
  const words = formatCell(cell)
    .replace(EMAIL_PREFIX, '')
    .split(/[\s,;:<>]+/, MAX_VALUES_PER_CELL);
  // "bo smith@example.com" is mistyped; its second word would be someone else's address.
  if (!words[0]?.includes('@')) return null;
  return words.map((word) => validateText(emailField, word)).find(Boolean) ?? null;
}

/** Reads one row's values by field. An empty cell gives null; an invalid one also adds a warning. */
export class RowReader<FieldName extends string = string> {
  readonly warnings: string[] = [];
  /** Reported when the row gives no record. */
  skipReason = 'This row has no name.';
  readonly number: number;
  readonly context: SheetContext;
  readonly #cells: Cell[];

  constructor(row: TableRow, context: SheetContext) {
    this.number = row.number;
    this.context = context;
    this.#cells = row.cells;
  }

  /** Returns the row's records, which are none. */
  skipRow(reason: string): [] {
    this.skipReason = reason;
    return [];
  }

  readText(field: FieldName): string | null {
    return this.#readFirstValid(field, 'is damaged or too long', parseName);
  }

  /** Returns one value for each column that is mapped to `field`, in column order. */
  readTextList(field: FieldName): (string | null)[] {
    return this.#listEntries(field).map((entry) => {
      if (entry.cell === '') return null;
      return parseName(entry) ?? this.#rejectEntry(entry, 'is damaged or too long');
    });
  }

  readNotes(field: FieldName, textField = notesField): string | null {
    return this.#readFirstValid(field, 'is damaged or too long', ({ cell }) =>
      validateText(textField, formatCell(cell)),
    );
  }

  /** Reads a list that is separated by commas or semicolons. */
  readLabels(field: FieldName): string[] | null {
    return this.#readFirstValid(field, 'is damaged or too long', ({ cell }) => {
      const result = v.safeParse(labelsField.schema, splitLabels(formatCell(cell)));
      return result.success && !DAMAGED_TEXT.test(formatCell(cell)) ? result.output : null;
    });
  }

  readEmail(field: FieldName): string | null {
    return this.#readFirstValid(field, 'is not an e-mail address', parseEmail);
  }

  /** The keys of `valueByKey` must be match keys. */
  readChoice<Value>(field: FieldName, valueByKey: ReadonlyMap<string, Value>): Value | null {
    return this.#readFirstValid(
      field,
      'was not understood',
      ({ cell }) => valueByKey.get(toMatchKey(formatCell(cell).replace(/[.!]$/, ''))) ?? null,
    );
  }

  readPhone(field: FieldName): string | null {
    const phones = this.#listFilledEntries(field)
      .flatMap((entry) => {
        const { header, labelIndex } = entry.column;
        const label = labelIndex === null ? header : formatCell(this.#cells[labelIndex]);
        const texts = formatCell(entry.cell).split(/:::|\n/, MAX_VALUES_PER_CELL);
        return texts.map((text) => ({ text, label, entry }));
      })
      .filter((phone) => !isFax(phone));
    if (!phones[0]) return null;

    const chosen = choosePhone(phones, this.context.workspace.region);
    if (!chosen) return this.#rejectEntry(phones[0].entry, 'is not a valid phone number');
    if (chosen.isPlusRestored) {
      this.warnings.push(`The phone number has no plus sign, and was read as ${chosen.e164}.`);
    }
    return chosen.e164;
  }

  readCount(field: FieldName): number | null {
    return this.#readFirstValid(
      field,
      'is not a whole number that can be used',
      ({ cell, column }) =>
        listStatedCurrencies(cell).length > 0
          ? null
          : this.#parseNumber({ cell: removeCountUnit(cell), column }, 0, MAX_COUNT),
    );
  }

  /** Returns minor units of `currency`. An amount that is marked as another currency is invalid. */
  readAmount(field: FieldName, currency: string): number | null {
    const isOtherCurrency = this.listCurrencies(field)?.includes(currency) === false;
    return this.#readFirstValid(field, `is not a clear amount in ${currency}`, (entry) =>
      isOtherCurrency ? null : this.#parseNumber(entry, getCurrencyDigits(currency), MAX_AMOUNT),
    );
  }

  /**
   * Lists the currencies that fit an amount's sign and the row's `currency` cell, or else a header
   * such as "Value (EUR)". Null when none is stated; empty when it is unknown or contradictory.
   */
  listCurrencies(field: FieldName): string[] | null {
    const [amount] = this.#listFilledEntries(field);
    const [currency] = this.#listFilledEntries('currency');
    const bySign = listStatedCurrencies(amount?.cell ?? '');
    if (currency) {
      const byName = listNamedCurrencies(formatCell(currency.cell));
      return byName.filter((code) => bySign.length === 0 || bySign.includes(code));
    }
    if (bySign.length > 0) return bySign;
    const byHeader = listStatedCurrencies(/\((.+)\)/.exec(amount?.column.header ?? '')?.[1] ?? '');
    return byHeader.length > 0 ? byHeader : null;
  }

  readDate(field: FieldName): string | null {
    return this.readDateParts(field)?.date ?? null;
  }

  /** A time without an offset is read in the workspace's zone. */
  readInstant(field: FieldName): string | null {
    const parts = this.readDateParts(field);
    if (!parts) return null;
    const { timeZone } = this.context.workspace;
    return parts.instant ?? toInstant(parts.date, parts.time ?? DEFAULT_TIME, timeZone);
  }

  readTime(field: FieldName): string | null {
    return this.#readFirstValid(field, 'is not a clear time', ({ cell }) => parseTime(cell));
  }

  readDateParts(field: FieldName): ParsedDate | null {
    return this.#readFirstValid(field, 'is not a clear, real date', ({ cell, column }) =>
      parseDate(cell, this.context.formats.getDateOrder(column)),
    );
  }

  #parseNumber({ cell, column }: Entry, decimalCount: number, max: number): number | null {
    const { formats } = this.context;
    const separator = formats.getDecimalSeparator(column);
    const parsed = parseNumber(cell, decimalCount, separator);
    if (!parsed || parsed.scaledValue < 0 || parsed.scaledValue > max) return null;
    if (parsed.isAmbiguous) formats.reportAmbiguousNumber(column, cell);
    return parsed.isAmbiguous && separator === undefined ? null : parsed.scaledValue;
  }

  #listEntries(field: string): Entry[] {
    const columns = this.context.columnsByField.get(field) ?? [];
    return columns.map((column) => ({ column, cell: this.#cells[column.index] ?? '' }));
  }

  #listFilledEntries(field: string): Entry[] {
    return this.#listEntries(field).filter(({ cell }) => cell !== '');
  }

  #readFirstValid<Value>(
    field: FieldName,
    problem: string,
    parseEntry: (entry: Entry) => Value | null,
  ): Value | null {
    const entries = this.#listFilledEntries(field);
    for (const entry of entries) {
      const value = parseEntry(entry);
      if (value !== null) return value;
    }
    return entries[0] ? this.#rejectEntry(entries[0], problem) : null;
  }

  #rejectEntry({ column, cell }: Entry, problem: string): null {
    const text = formatCell(cell);
    const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    this.warnings.push(`${column.header}: "${excerpt}" ${problem}, so it is left out.`);
    return null;
  }
}
