// A document is plain data, so that it can be passed to a worker thread.

export interface PdfLine {
  text: string;
  style?: 'title' | 'heading' | 'strong' | 'muted';
}

export interface PdfTable {
  type: 'table';
  title?: string;
  /** `flex` is the column's share of the width. */
  columns: { title: string; flex: number; isNumeric?: boolean }[];
  rows: string[][];
}

export type PdfBlock =
  | { type: 'text'; lines: PdfLine[] }
  | { type: 'columns'; columns: PdfLine[][] }
  | { type: 'totals'; rows: { label: string; value: string; isStrong?: boolean }[] }
  | PdfTable;

export interface PdfDocument {
  /** Shown in each page's footer, and used as the file's name. */
  title: string;
  brandName: string;
  logo?: { bytes: Uint8Array; format: 'png' | 'jpg' } | null;
  /** Selects the paper size. */
  region: string;
  blocks: PdfBlock[];
}
