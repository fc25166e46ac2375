import { readdirSync } from 'node:fs';
import { createAttachment } from '../../server/test/support/attachments.ts';
import { PHOTO_FILE } from '../../server/test/support/sample-files.ts';

const ROUTES_DIRECTORY = new URL('../../client/src/app/(app)', import.meta.url);

export const SIGNED_OUT_PATHS = ['/sign-up', '/forgot-password', '/reset-password', '/not-a-page'];

const EVENT_TAB_KEYS = [
  'checklist',
  'guests',
  'services',
  'expenses',
  'billing',
  'inventory',
  'tasks',
  'attachments',
];

/** Read from the route files, so that a new screen is included. Example: `/leads/[id]/edit`. */
function listRoutePatterns() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace('(tabs)/', '').replace(/\/?(index)?\.tsx$/, '')}`)
    .toSorted((left, right) => left.localeCompare(right));
}

/** Returns the path of every signed-in screen, showing the sample's wedding where it can. */
export async function listScreenPaths({ owner, eventIds, leadIds }) {
  const eventId = eventIds.wedding;
  await createAttachment(owner, { parentType: 'event', parentId: eventId }, PHOTO_FILE);

  async function findRecordId(entityName) {
    const records = await owner.listRecords(entityName);
    const isOfWedding = (record) =>
      [eventId, leadIds.wedding].includes(record.id) || record.eventId === eventId;
    return (records.find(isOfWedding) ?? records[0]).id;
  }

  const parentQuery = new URLSearchParams({
    eventId,
    eventDayId: await findRecordId('event-days'),
    functionId: await findRecordId('functions'),
  });

  async function resolvePattern(pattern) {
    if (pattern.endsWith('/new')) return `${pattern}?${parentQuery}`;
    if (!pattern.includes('[id]')) return pattern.replace('[entity]', 'leads');
    return pattern.replace('[id]', await findRecordId(pattern.split('/')[1]));
  }

  return [
    ...(await Promise.all(listRoutePatterns().map(resolvePattern))),
    ...EVENT_TAB_KEYS.map((key) => `/events/${eventId}?tab=${key}`),
  ];
}

/** Returns the address of one page of each kind that opens without an account. */
export async function listPublicPageUrls({ owner, eventIds }) {
  const findRecordId = async (entityName, isMatch) =>
    (await owner.listRecords(entityName)).find(isMatch).id;
  const subjects = [
    { kind: 'enquiry' },
    { kind: 'run-sheet', targetId: eventIds.wedding },
    {
      kind: 'rsvp',
      targetId: await findRecordId('guests', ({ eventId }) => eventId === eventIds.wedding),
    },
    { kind: 'quote', targetId: await findRecordId('quotes', ({ status }) => status === 'issued') },
    {
      kind: 'invoice',
      targetId: await findRecordId('invoices', ({ status }) => status !== 'draft'),
    },
  ];
  const links = await Promise.all(
    subjects.map((subject) => owner.call('POST', '/v1/links', subject)),
  );
  return [...links.map((link) => link.url), `${owner.url}/s/quote/withdrawn`];
}
