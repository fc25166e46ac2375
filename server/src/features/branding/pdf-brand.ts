import { buffer } from 'node:stream/consumers';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Store } from '../../database/store.ts';
import type { PdfDocument } from '../../pdf/pdf-document.ts';
import type { Services } from '../../services.ts';

export type Logo = NonNullable<PdfDocument['logo']>;

/** Returns null when the file is missing. */
export async function readLogo(
  { files }: Pick<Services, 'files'>,
  attachment: RecordOf<'attachments'>,
): Promise<Logo | null> {
  const stream = await files.readFile(attachment);
  const format = attachment.mimeType === 'image/png' ? 'png' : 'jpg';
  return stream && { bytes: await buffer(stream), format };
}

/** The agency's name, logo and paper size. Spread it into any `PdfDocument`. */
export async function loadPdfBrand(
  services: Pick<Services, 'files'>,
  store: Store,
): Promise<Pick<PdfDocument, 'brandName' | 'logo' | 'region'>> {
  const { name, region, logoId } = await store.getWorkspace();
  const attachment = logoId === null ? null : await store.findRecord('attachments', logoId);
  return { brandName: name, region, logo: attachment && (await readLogo(services, attachment)) };
}
