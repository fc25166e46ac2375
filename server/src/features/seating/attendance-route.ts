import { RSVP_LABELS } from '@crm/domain/format/labels';
import { compareNames } from '@crm/domain/rules/name-order';
import { instantField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import { toFieldCell } from '../exports/columns/field-cells.ts';
import { createSheet } from '../exports/files/sheet.ts';
import { formatSchema, sendSheets } from '../exports/send-export.ts';
import { listInvitedGuests } from './guest-list-blocks.ts';

const SHEET_NAME = 'Attendance';
const HEADERS = [
  'Name',
  'Party',
  'Meal',
  'Dietary needs',
  'RSVP',
  'Table',
  'Checked in',
  'Checked in by',
];

export const attendanceRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/functions/:id/attendance',
  summary: "Export a function's guests with their tables and check-ins, in the venue's zone",
  query: v.object({ format: formatSchema }),
  responses: { 200: '*/*' },
  async handle(request) {
    const { store, id: functionId, query } = request;
    const { eventDayId } = await store.getRecord('functions', functionId);
    const { eventId } = await store.getRecord('event-days', eventDayId);
    const { timeZone } = await store.getRecord('events', eventId);
    const guests = await listInvitedGuests(store.db, eventId, functionId);
    const memberById = await store.findRecords(
      'members',
      guests.map((guest) => guest.checkedInBy),
    );
    const rows = guests
      .toSorted(compareNames)
      .map((guest) => [
        guest.name,
        guest.partyName,
        guest.meal,
        guest.dietaryNeeds,
        RSVP_LABELS[guest.functionRsvp],
        guest.tableName,
        toFieldCell(instantField, guest.checkedInAt, timeZone),
        memberById.get(guest.checkedInBy ?? '')?.displayName ?? null,
      ]);
    return sendSheets(request, SHEET_NAME, query.format, [createSheet(SHEET_NAME, HEADERS, rows)]);
  },
});
