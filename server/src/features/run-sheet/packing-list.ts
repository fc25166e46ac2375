import { formatNumber } from '@crm/domain/format/count';
import { type Reader, sumColumn } from '@crm/domain/sql/reader';
import { defineRoute, type Route } from '../../http/route.ts';
import type { PdfBlock } from '../../pdf/pdf-document.ts';
import { sendEventPdf } from './event-pdf.ts';

/** A line on which a count is written by hand. */
const BLANK = '________';

const COLUMNS = [
  { title: 'Item', flex: 4 },
  { title: 'Quantity', flex: 1, isNumeric: true },
  { title: 'Packed', flex: 1, isNumeric: true },
  { title: 'Returned', flex: 1, isNumeric: true },
];

async function buildItemsBlock(db: Reader, eventId: string): Promise<PdfBlock> {
  const items = await db
    .selectFrom('inventory-allocations as allocation')
    .innerJoin('inventory-items as item', 'item.id', 'allocation.itemId')
    .select((eb) => ['item.name', sumColumn(eb.ref('allocation.qty')).as('qty')])
    .where('allocation.eventId', '=', eventId)
    .groupBy(['item.id', 'item.name'])
    .execute();
  if (items.length === 0) return { type: 'text', lines: [{ text: 'No inventory is allocated.' }] };
  const rows = items
    .toSorted((left, right) => left.name.localeCompare(right.name))
    .map(({ name, qty }) => [name, formatNumber(qty), BLANK, BLANK]);
  return { type: 'table', columns: COLUMNS, rows };
}

export const packingListRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/events/:id/packing-list/pdf',
  summary: "Download the list of an event's allocated inventory",
  responses: { 200: 'application/pdf' },
  async handle(request) {
    const event = await request.store.getRecord('events', request.id);
    const blocks = [await buildItemsBlock(request.store.db, event.id)];
    return sendEventPdf(request, { event, heading: 'Packing list', blocks });
  },
});
