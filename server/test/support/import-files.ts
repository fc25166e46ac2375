import assert from 'node:assert/strict';
import writeXlsxFile, { type SheetData } from 'write-excel-file/node';

/** `file` is a Buffer, text, or a list of lines. */
export function sendImport(client, entityName, file, parameters = {}) {
  const body = Array.isArray(file) ? file.join('\n') : file;
  return client.send('POST', `/v1/imports/${entityName}?${new URLSearchParams(parameters)}`, body);
}

export async function importFile(client, entityName, file, parameters = {}) {
  const response = await sendImport(client, entityName, file, parameters);
  assert.equal(response.status, 200, response.body.error?.message);
  return response.body;
}

export function previewImport(client, entityName, file, parameters = {}) {
  return importFile(client, entityName, file, { ...parameters, dryRun: 'true' });
}

export function listValues(items, key) {
  return items.map((item) => item[key]);
}

export function createWorkbook(rowsBySheet: Record<string, SheetData>) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeXlsxFile(sheets).toBuffer();
}
