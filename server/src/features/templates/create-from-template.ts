import { createFieldError } from '@crm/domain/api/errors';
import { event as eventEntity } from '@crm/domain/entities/event';
import { makeOptional } from '@crm/domain/schema/field';
import { dateField, idField, nameField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { STARTERS } from '@crm/domain/starters/index';
import type { Starter } from '@crm/domain/starters/starter';
import { v7 as createUuid } from 'uuid';
import type { Store } from '../../database/store.ts';
import { jsonObjectSchema, parseInput, toObjectSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createFromClient } from '../../records/client-writes.ts';
import { describeInput, describeRecord } from '../../records/record-schemas.ts';
import { convertLead, findLeadEvent } from '../leads/convert-lead.ts';
import { applyTemplate } from './apply-template.ts';

const OPTION_FIELDS = {
  id: makeOptional(idField),
  /** A saved template's UUID, or a starter's id. */
  templateId: nameField,
  firstDay: dateField,
  leadId: makeOptional(idField),
};

const optionsSchema = toObjectSchema(OPTION_FIELDS);

async function getTemplate(store: Store, id: string): Promise<RecordOf<'templates'> | Starter> {
  const template =
    STARTERS.find((starter) => starter.id === id) ?? (await store.findRecord('templates', id));
  if (template) return template;
  throw createFieldError(
    'invalid',
    'templateId',
    'That template does not exist. It may have been deleted.',
  );
}

export const createFromTemplateRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/events/from-template',
  summary:
    `Create an event from a template or a starter (${STARTERS.map(({ id }) => id).join(', ')}), ` +
    'converting the lead if one is given; repeating it returns the same event',
  body: jsonObjectSchema,
  documentedBody: describeInput({ ...eventEntity.fields, ...OPTION_FIELDS }, 'create'),
  responses: { 201: describeRecord('events'), 200: describeRecord('events') },
  handle({ write, body, http }) {
    const { id: requestedId, templateId, firstDay, leadId } = parseInput(optionsSchema, body);
    const input = { id: requestedId ?? createUuid(), values: body };
    return write(async (transaction) => {
      const leadEvent = leadId ? await findLeadEvent(transaction, leadId) : undefined;
      const existingEvent = await transaction.findRecord('events', leadEvent?.id ?? input.id);
      if (existingEvent) return http.json(existingEvent);

      const template = await getTemplate(transaction, templateId);
      if (leadId)
        await convertLead(transaction, await transaction.getRecord('leads', leadId), input);
      else await createFromClient(transaction, 'events', [input]);
      const event = await transaction.getRecord('events', input.id);
      await applyTemplate(transaction, { ...event, firstDay }, template);
      return http.json(await transaction.getRecord('events', input.id), 201);
    });
  },
});
