import { ApiError } from '@crm/domain/api/errors';
import type { ImportQuestion } from '@crm/domain/api/imports';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { HeaderIndex } from '../headers.ts';
import { readDelimitedText } from './read-delimited-text.ts';
import { readVCards } from './read-vcards.ts';
import type { TableRow } from './table.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export interface FileContent {
  rows: TableRow[];
  questions: ImportQuestion[];
}

function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new ApiError(
      'invalid',
      'This file cannot be read as it is. Save it as CSV UTF-8 or as an Excel workbook (.xlsx) without a password, and try again.',
    );
  }
  return text.replace(/\r{1,2}\n|\r/g, '\n');
}

/** The format follows from the content, because pasted rows have no file name. */
export async function readFile(
  bytes: Uint8Array,
  headerIndex: HeaderIndex,
  sheetName: string | undefined,
): Promise<FileContent> {
  if (ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length))) {
    const { readWorkbook } = await import('./read-workbook.ts');
    return readWorkbook(bytes, sheetName);
  }
  const text = decodeText(bytes);
  const isVCard = /^\s*BEGIN:VCARD/i.test(text);
  return { rows: isVCard ? readVCards(text) : readDelimitedText(text, headerIndex), questions: [] };
}
