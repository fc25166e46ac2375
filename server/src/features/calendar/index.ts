import { addDays } from '@crm/domain/rules/calendar-date';
import type { Feature } from '../feature.ts';
import { defineLinkRoute } from '../links/link-route.ts';
import { sendCalendar } from './calendar-file.ts';
import { listAppointmentEntries, listDayEntries, listFunctionEntries } from './feed-entries.ts';

/** Calendars refuse very large feeds, so older entries are left out. */
const PAST_DAY_COUNT = 365;

const feedRoute = defineLinkRoute({
  kind: 'calendar',
  method: 'get',
  summary:
    "Read a member's calendar feed: their appointments, and the team's event days and functions",
  responses: { 200: 'text/calendar' },
  async handle({ services, store: { db }, link, workspace, http }) {
    const fromDate = addDays(services.clock.now().toISOString().slice(0, 10), -PAST_DAY_COUNT);
    return sendCalendar(http, workspace.name, [
      ...(await listAppointmentEntries(db, fromDate, link.memberId)),
      ...(await listDayEntries(db, fromDate)),
      ...(await listFunctionEntries(db, fromDate)),
    ]);
  },
});

export const calendarFeature: Feature = { routes: [feedRoute] };
