// Runs in a worker thread; see `logo-routes.ts`.
import { MAX_LOGO_PIXELS } from '@crm/domain/api/billing';
import { imageDimensionsFromData } from 'image-dimensions';
import { renderPdf } from '../../pdf/render-pdf.ts';
import type { Logo } from './pdf-brand.ts';

/** Rejects unless a PDF can draw `logo`, so that a damaged file cannot break every document. */
export async function assertLogoDrawable(logo: Logo): Promise<void> {
  const size = imageDimensionsFromData(logo.bytes);
  const expectedType = logo.format === 'png' ? 'png' : 'jpeg';
  if (size?.type !== expectedType || size.width * size.height > MAX_LOGO_PIXELS) {
    throw new Error(`logo is not a ${expectedType} image of at most ${MAX_LOGO_PIXELS} pixels`);
  }
  const pdf = await renderPdf({ title: 'Logo', brandName: 'Logo', region: 'US', logo, blocks: [] });
  // The renderer leaves out an image that it cannot parse, without an error.
  if (!Buffer.from(pdf).includes('/Subtype /Image')) throw new Error('logo cannot be parsed');
}
