import { MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import { getClientAddress } from '../../http/client-address.ts';
import { consumeThrottle } from '../throttles/throttle.ts';
import type { LinkRequest } from './link-route.ts';

const PDFS_PER_LINK = 10;
const PDFS_PER_ADDRESS = 30;
const WINDOW = {
  windowMs: MILLISECONDS_PER_MINUTE,
  message: 'There have been too many downloads.',
};

/** Call this before rendering a PDF under a link: it is costly, and the caller has no account. */
export function consumePdfThrottle(request: LinkRequest): Promise<void> {
  const addressKey = ['pdf-address', getClientAddress(request)];
  const linkKey = ['pdf-link', request.link.id];
  return request.write(async (transaction) => {
    await consumeThrottle(transaction, { ...WINDOW, key: addressKey, limit: PDFS_PER_ADDRESS });
    await consumeThrottle(transaction, { ...WINDOW, key: linkKey, limit: PDFS_PER_LINK });
  });
}
