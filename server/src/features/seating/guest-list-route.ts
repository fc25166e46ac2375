import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { sumBy } from '@crm/domain/collections';
import { formatNumber } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import { listEventFunctions, type ScheduledFunction } from '@crm/domain/queries/schedule';
import { defineEnum, idField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import * as v from 'valibot';
import { formatLongDate } from '../../format/format-date.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import type { PdfBlock, PdfTable } from '../../pdf/pdf-document.ts';
import { sendPdf } from '../../pdf/send-pdf.ts';
import { loadPdfBrand } from '../branding/pdf-brand.ts';
import { buildEventList, buildFunctionList, buildTableLists } from './guest-list-blocks.ts';

const MAX_PRINTED_ROW_COUNT = 10_000;

interface ListScope {
  event: RecordOf<'events'>;
  functions: ScheduledFunction[];
  /** Absent for the list of the whole event. */
  selectedFunction: ScheduledFunction | undefined;
}

async function buildListsByName(
  db: Reader,
  { event, functions, selectedFunction }: ListScope,
): Promise<PdfTable[]> {
  if (selectedFunction) return [await buildFunctionList(db, event, selectedFunction)];
  return [await buildEventList(db, event, functions)];
}

async function buildListsByTable(
  db: Reader,
  { event, functions, selectedFunction }: ListScope,
): Promise<PdfTable[]> {
  const lists: PdfTable[] = [];
  for (const eventFunction of selectedFunction ? [selectedFunction] : functions)
    lists.push(...(await buildTableLists(db, event, eventFunction)));
  if (lists.length === 0)
    throw new ApiError('conflict', 'There are no tables yet. Add some, or print the list by name.');
  return lists;
}

function buildHeading({ event, selectedFunction }: ListScope): PdfBlock {
  const date = selectedFunction?.date ?? event.firstDay;
  const details = [
    date && formatLongDate(date),
    selectedFunction?.startTime,
    selectedFunction?.venue,
  ];
  return {
    type: 'text',
    lines: [
      { text: 'Guest list', style: 'title' },
      { text: joinDetails(event.name, selectedFunction?.title), style: 'strong' },
      { text: joinDetails(...details), style: 'muted' },
    ],
  };
}

export const guestListRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/events/:id/guest-list',
  summary: 'Print the guests of an event or of one of its functions, by name or by table',
  query: v.object({
    functionId: v.optional(idField.schema),
    by: v.optional(defineEnum(['name', 'table']).schema, 'name'),
  }),
  responses: { 200: 'application/pdf' },
  async handle({ services, store, id: eventId, query: { functionId, by }, http }) {
    const event = await store.getRecord('events', eventId);
    const functions = await listEventFunctions(store.db, eventId);
    const selectedFunction = functions.find(({ id }) => id === functionId);
    if (functionId && !selectedFunction)
      throw createFieldError('invalid', 'functionId', 'That function is not in this event.');

    const scope = { event, functions, selectedFunction };
    const buildLists = by === 'name' ? buildListsByName : buildListsByTable;
    const lists = await buildLists(store.db, scope);
    if (sumBy(lists, ({ rows }) => Math.max(rows.length, 1)) > MAX_PRINTED_ROW_COUNT) {
      const limit = formatNumber(MAX_PRINTED_ROW_COUNT);
      const advice = 'Print one function at a time, or export the guests.';
      throw new ApiError('too_large', `A printed list holds at most ${limit} names. ${advice}`);
    }

    return sendPdf(http, {
      title: joinDetails('Guest list', event.name, selectedFunction?.title),
      ...(await loadPdfBrand(services, store)),
      blocks: [buildHeading(scope), ...lists],
    });
  },
});
