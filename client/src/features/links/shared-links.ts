import type { LinkSubject, SharedLink } from '@crm/domain/api/links';
import type { Client } from '../../data/client.ts';
import { type ServerQuery, useServerQuery } from '../../data/use-server-query.ts';
import { sendWrite } from '../../data/writes.ts';

export type LinkSelector = Pick<LinkSubject, 'kind'> & Partial<LinkSubject>;

/** Returns the viewer's link to `subject`, creating it if necessary. */
export async function ensureLink(client: Client, subject: LinkSelector): Promise<SharedLink> {
  return (await sendWrite<SharedLink>(client, { method: 'POST', path: '/v1/links', body: subject }))
    .body;
}

/** Includes the links that are narrowed to a vendor. */
export function useSharedLinks({
  kind,
  targetId,
}: LinkSelector): ServerQuery<{ items: SharedLink[] }> {
  return useServerQuery(`/v1/links?kind=${kind}${targetId ? `&targetId=${targetId}` : ''}`);
}
