import { crc32, deflateSync } from 'node:zlib';

/** A valid one-page PDF that shows `text`. */
export function buildPdf(text = 'Floor plan') {
  const content = `BT /F1 24 Tf 40 340 Td (${text}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 300 400] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let offsetTable = '0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(`${body}xref\n0 6\n${offsetTable}${trailer}`);
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildPngChunk(type, ...data) {
  const content = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([encodeUint32(content.length - 4), content, encodeUint32(crc32(content))]);
}

/** A valid black PNG. */
export function buildPng(width = 30, height = 40) {
  const grayscaleFormat = Buffer.from([8, 0, 0, 0, 0]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    buildPngChunk('IHDR', encodeUint32(width), encodeUint32(height), grayscaleFormat),
    buildPngChunk('IDAT', deflateSync(Buffer.alloc((width + 1) * height))),
    buildPngChunk('IEND'),
  ]);
}

export const PDF_FILE = { fileName: 'plan.pdf', mimeType: 'application/pdf', bytes: buildPdf() };
export const PHOTO_FILE = { fileName: 'receipt.png', mimeType: 'image/png', bytes: buildPng() };

/** `PDF_FILE`, padded with zeros to `sizeBytes`. */
export function buildPdfFileOfSize(sizeBytes) {
  return { ...PDF_FILE, bytes: Buffer.concat([PDF_FILE.bytes], sizeBytes) };
}
