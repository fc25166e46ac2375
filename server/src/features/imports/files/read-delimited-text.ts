import { ApiError } from '@crm/domain/api/errors';
import Papa from 'papaparse';
import { countKnownHeaders, type HeaderIndex } from '../headers.ts';
import { appendRow, MAX_LEADING_ROWS, type TableRow } from './table.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Excel's grid. Unlike an import's own limits, these also count empty rows and cells. */
const MAX_SHEET_ROWS = 1_048_576;
const MAX_SHEET_COLUMNS = 16_384;
const SAMPLE_LENGTH = 64 * 1024;
/** Exports add this apostrophe so that a spreadsheet does not evaluate the cell. */
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/;

/**
 * Prefers the delimiter that yields the most known headers, then the one that splits the most
 * rows. Papa's own detection is misled by title rows, short rows and decimal commas.
 */
function chooseDelimiter(text: string, headerIndex: HeaderIndex): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH).trimStart();
  // Under a lone header, a comma belongs to the value, as in "Reed, Tom".
  const [firstLine = ''] = sample.split('\n', 1);
  const isLoneHeader =
    /^[\p{L} ]+$/u.test(firstLine) && countKnownHeaders([firstLine], headerIndex) > 0;
  const candidates = DELIMITERS.map((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(sample, { delimiter, preview: MAX_LEADING_ROWS });
    return {
      delimiter,
      headerCount: Math.max(0, ...rows.map((cells) => countKnownHeaders(cells, headerIndex))),
      splitRowCount: isLoneHeader ? 0 : rows.filter((cells) => cells.length > 1).length,
    };
  });
  candidates.sort(
    (left, right) =>
      right.headerCount - left.headerCount || right.splitRowCount - left.splitRowCount,
  );
  return candidates[0]?.delimiter;
}

export function readDelimitedText(text: string, headerIndex: HeaderIndex): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.trimEnd(), {
    delimiter: chooseDelimiter(text, headerIndex),
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step can enforce a limit.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (rowNumber > MAX_SHEET_ROWS || data.length > MAX_SHEET_COLUMNS) {
        throw new ApiError(
          'too_large',
          'This file has more rows or columns than a spreadsheet holds.',
        );
      }
      if (errors.some((error) => error.type === 'Quotes')) {
        throw new ApiError(
          'invalid',
          `Row ${rowNumber} has a stray quotation mark. Remove it, or save the file as .xlsx.`,
        );
      }
      const cells = data.map((cell) => cell.trim().replace(FORMULA_ESCAPE, ''));
      appendRow(rows, rowNumber, cells);
    },
  });
  return rows;
}
