import type { Money } from '@crm/domain/rules/money';

export type Cell =
  | null
  | string
  | number
  | ({ kind: 'amount' } & Money)
  | { kind: 'percent'; ratio: number }
  | { kind: 'date'; date: string }
  /** `localTimestamp` holds a wall-clock time in its UTC fields, with minute precision. */
  | { kind: 'dateTime'; localTimestamp: number };

export type Sequence<Item> = Iterable<Item> | AsyncIterable<Item>;

/** A file's content. Text is encoded as UTF-8. */
export type FileChunks = Sequence<string | Uint8Array>;

export interface Sheet {
  name: string;
  headers: string[];
  /** Read once, one page of rows at a time, so that a sheet is never in memory as a whole. */
  pages: Sequence<Cell[][]>;
}

export function createSheet(name: string, headers: string[], rows: Cell[][]): Sheet {
  return { name, headers, pages: [rows] };
}

/** The currency, then the amounts. */
export function toMoneyCells(currency: string, ...amounts: number[]): Cell[] {
  return [currency, ...amounts.map((amount): Cell => ({ kind: 'amount', amount, currency }))];
}

export function toDateCell(date: string | null): Cell {
  return date === null ? null : { kind: 'date', date };
}

export async function* encodeChunks(chunks: FileChunks): AsyncGenerator<Uint8Array> {
  for await (const chunk of chunks) yield typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
}
