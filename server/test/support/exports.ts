// None of these readers shares code with the writers under test.
import assert from 'node:assert/strict';
import { parse as parseCsv } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

export async function downloadExport(client, path, parameters = {}) {
  const { status, body, bytes } = await client.send(
    'GET',
    `/v1/exports/${path}?${new URLSearchParams(parameters)}`,
  );
  assert.equal(status, 200, body.error?.message);
  return bytes;
}

/** Returns one object a row, keyed by header. */
export function readCsvRows(bytes) {
  return parseCsv(bytes, { bom: true, columns: true });
}

/** Returns each sheet's rows by the sheet's name. */
export async function readWorkbook(bytes) {
  const rowsBySheet = {};
  for (const { sheet, data } of await readXlsxFile(bytes)) {
    const [headers, ...rows] = data;
    rowsBySheet[sheet] = rows.map((cells) =>
      Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
    );
  }
  return rowsBySheet;
}

/** Returns each file's bytes by its path. */
export function readZip(bytes) {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content)]));
}

export async function exportCsvRows(client, entityName, filters = {}) {
  return readCsvRows(await downloadExport(client, entityName, { ...filters, format: 'csv' }));
}

export async function exportXlsxRows(client, entityName, filters = {}) {
  const bytes = await downloadExport(client, entityName, { ...filters, format: 'xlsx' });
  const [rows] = Object.values(await readWorkbook(bytes));
  return rows;
}
