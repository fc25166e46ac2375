import { ApiError } from '@crm/domain/api/errors';
import { event as eventEntity } from '@crm/domain/entities/event';
import { buildEventValues } from '@crm/domain/rules/lead-conversion';
import type { RecordOf } from '@crm/domain/schema/registry';
import { pickWritableValues } from '@crm/domain/schema/validate';
import { v7 as createUuid } from 'uuid';
import type { Store } from '../../database/store.ts';
import { newRecordSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import type { ClientInput } from '../../records/client-writes.ts';
import { describeInput, describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';

export function findLeadEvent(
  { db }: Store,
  leadId: string,
): Promise<{ id: string; name: string } | undefined> {
  return db
    .selectFrom('events')
    .select(['id', 'name'])
    .where('leadId', '=', leadId)
    .executeTakeFirst();
}

export async function convertLead(
  transaction: Transaction,
  lead: RecordOf<'leads'>,
  { id, values }: ClientInput,
): Promise<void> {
  if (lead.stage !== 'won')
    throw new ApiError('not_won', 'Only a Won lead can be converted to an event.');
  if (await transaction.findRecord('events', id))
    throw new ApiError('conflict', 'Another event already has this id.');

  await transaction.createRecord('events', {
    ...buildEventValues(lead),
    ...pickWritableValues(eventEntity, values),
    id,
    leadId: lead.id,
  });
  if (lead.eventDate !== null)
    await transaction.createRecord('event-days', { eventId: id, date: lead.eventDate });
}

export const convertLeadRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/leads/:id/convert',
  summary: 'Convert a Won lead to an event; repeating it returns the same event',
  body: newRecordSchema,
  documentedBody: describeInput(eventEntity.fields, 'update'),
  responses: { 201: describeRecord('events'), 200: describeRecord('events') },
  handle: ({ write, id, body, http }) =>
    write(async (transaction) => {
      const lead = await transaction.getRecord('leads', id);
      const existingEvent = await findLeadEvent(transaction, id);
      if (existingEvent) return http.json(await transaction.getRecord('events', existingEvent.id));

      const eventId = body.id ?? createUuid();
      await convertLead(transaction, lead, { id: eventId, values: body });
      return http.json(await transaction.getRecord('events', eventId), 201);
    }),
});
