import { ApiError, createFieldError } from '@crm/domain/api/errors';
import type { ImportQuestion } from '@crm/domain/api/imports';
import { MEGABYTE } from '@crm/domain/format/file-size';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/node';
import { appendRow, type Cell, type TableRow } from './table.ts';

const MAX_UNPACKED_MB = 64;
/** Deflate expands at most about 1,000 times, so one chunk yields at most 16 MB. */
const CHUNK_BYTES = 16 * 1024;
const ERROR_TYPE_ATTRIBUTE = ' t="e"';
const ERROR_CELL = /(<(?:\w+:)?c\b[^<>]*) t="e"/g;

/** Checks the declared sizes and also the inflated bytes, because a declared size can be false. */
function unpackWorkbook(bytes: Uint8Array): Map<string, Buffer> {
  const contentByPath = new Map<string, Buffer>();
  let declaredBytes = 0;
  let inflatedBytes = 0;
  const unzip = new Unzip((entry) => {
    declaredBytes += entry.originalSize ?? 0;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal): void => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) contentByPath.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (Math.max(declaredBytes, inflatedBytes) > MAX_UNPACKED_MB * MEGABYTE) {
      throw new ApiError(
        'too_large',
        `This workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save the sheet that you need as CSV UTF-8.`,
      );
    }
  }
  return contentByPath;
}

/** read-excel-file returns an error cell such as #N/A as empty, so those are retyped as text. */
function retypeErrorCells(bytes: Uint8Array): Uint8Array {
  const contentByPath = unpackWorkbook(bytes);
  const partsWithErrors = [...contentByPath].filter(([, content]) =>
    content.includes(ERROR_TYPE_ATTRIBUTE),
  );
  if (partsWithErrors.length === 0) return bytes;
  for (const [path, content] of partsWithErrors) {
    contentByPath.set(path, Buffer.from(content.toString().replace(ERROR_CELL, '$1 t="str"')));
  }
  return zipSync(Object.fromEntries(contentByPath), { level: 0 });
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readXlsxFile(Buffer.from(retypeErrorCells(bytes)));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'invalid',
      'This file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV UTF-8.',
    );
  }
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#NUM!' : value;
  if (typeof value === 'number') return value;
  return typeof value === 'string' || typeof value === 'boolean' ? String(value).trim() : '';
}

function createSheetQuestion(names: string[], answer: string | undefined): ImportQuestion {
  return {
    parameter: 'sheet',
    message: `This workbook has several sheets: ${names.join(', ')}. Choose the one to import.`,
    options: names.map((name) => ({ value: name, label: name })),
    answer: answer ?? null,
  };
}

/** Returns no rows while several sheets have content and `sheetName` is undefined. */
export async function readWorkbook(
  bytes: Uint8Array,
  sheetName: string | undefined,
): Promise<{ rows: TableRow[]; questions: ImportQuestion[] }> {
  const sheets = (await readSheets(bytes)).filter(({ data }) => data.length > 0);
  const names = sheets.map(({ sheet }) => sheet);
  if (sheetName !== undefined && !names.includes(sheetName)) {
    throw createFieldError('invalid', 'sheet', 'That sheet is empty or is not in this workbook.');
  }

  const hasChoice = sheets.length > 1;
  const selectedSheet = hasChoice ? sheets.find(({ sheet }) => sheet === sheetName) : sheets[0];
  const rows: TableRow[] = [];
  selectedSheet?.data.forEach((values, index) => appendRow(rows, index + 1, values.map(toCell)));
  return { rows, questions: hasChoice ? [createSheetQuestion(names, sheetName)] : [] };
}
