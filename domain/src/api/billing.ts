import { MEGABYTE } from '../format/file-size.ts';
import { defineInteger } from '../schema/field-types.ts';

export const LINK_KIND_BY_DOCUMENT_ENTITY = { quotes: 'quote', invoices: 'invoice' } as const;

export const invoiceNumberingFields = { nextNumber: defineInteger(1, 999_999_999_999) };

export interface InvoiceNumbering {
  nextNumber: number;
  /** True after a restore, which may have lost invoices that clients already hold. */
  needsConfirmation: boolean;
}

export const LOGO_MIME_TYPES = ['image/png', 'image/jpeg'];
export const MAX_LOGO_BYTES = 2 * MEGABYTE;
export const MAX_LOGO_PIXELS = 8_000_000;
export const LOGO_REQUIREMENTS = 'Use a PNG or JPEG of up to 2 MB and 8 megapixels.';
