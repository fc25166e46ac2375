import type { EventIds } from './events.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';

const WEDDING_ITEMS = [
  'Sign the venue contract',
  'Book the caterer',
  'Book the photographer',
  'Send the invitations',
  'Reserve hotel rooms',
  'Book the mehndi artists',
  'Approve the mandap design',
  'Get the fire permit for the ceremony',
  'Order welcome bags',
  'Finish the seating plan',
  'Confirm airport shuttles',
  'Print menus and place cards',
  'Send the run sheet to vendors',
];

const CORPORATE_ITEMS = [
  'Sign the venue contract',
  'Open registration',
  'Confirm the speakers',
  'Collect dietary needs',
  'Print name badges',
  'Rehearse with sound and slides',
];

export async function createChecklists({ owner }: Team, eventIds: EventIds): Promise<void> {
  const checklists = [
    { eventId: eventIds.wedding, texts: WEDDING_ITEMS, doneCount: 9 },
    { eventId: eventIds.summit, texts: CORPORATE_ITEMS, doneCount: 2 },
    { eventId: eventIds.gala, texts: CORPORATE_ITEMS, doneCount: CORPORATE_ITEMS.length },
  ];
  const items = checklists.flatMap(({ eventId, texts, doneCount }) =>
    texts.map((text, index) => ({ eventId, text, done: index < doneCount })),
  );
  await createRecords(owner, 'checklist-items', items);
}
