import * as v from 'valibot';
import { MEGABYTE } from '../format/file-size.ts';
import type { FileDescription } from '../rules/attachment-files.ts';
import { defineInteger } from '../schema/field-types.ts';
import { ApiError } from './errors.ts';

export const LINK_KIND_BY_DOCUMENT_ENTITY = { quotes: 'quote', invoices: 'invoice' } as const;

export const invoiceNumberingFields = { nextNumber: defineInteger(1, 999_999_999_999) };

export const invoiceNumberingSchema = v.object({
  nextNumber: v.number(),
  /** True after a restore, which may have lost invoices that clients already hold. */
  needsConfirmation: v.boolean(),
});
export type InvoiceNumbering = v.InferOutput<typeof invoiceNumberingSchema>;

const LOGO_MIME_TYPES = ['image/png', 'image/jpeg'];
const MAX_LOGO_BYTES = 2 * MEGABYTE;
export const MAX_LOGO_PIXELS = 8_000_000;
export const LOGO_REQUIREMENTS = 'Use a PNG or JPEG of up to 2 MB and 8 megapixels.';

export function describeRefusedLogo({ fileName }: FileDescription): string {
  return `“${fileName}” cannot be the logo. ${LOGO_REQUIREMENTS}`;
}

/** The app calls this before uploading, and the server before it reads the file. */
export function assertLogoFile(file: FileDescription): void {
  const message = describeRefusedLogo(file);
  if (!LOGO_MIME_TYPES.includes(file.mimeType)) throw new ApiError('unsupported_type', message);
  if (file.sizeBytes > MAX_LOGO_BYTES) throw new ApiError('too_large', message);
}
