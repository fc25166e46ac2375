import { listDistinct } from '@crm/domain/collections';
import { listEventDays } from '@crm/domain/queries/schedule';
import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import type { Reader } from '@crm/domain/sql/reader';
import type { ICalEventData } from 'ical-generator';
import * as v from 'valibot';
import type { Route } from '../../http/route.ts';
import { readFormValues } from '../../pages/form.ts';
import type { Page } from '../../pages/page.ts';
import { sendCalendar, toFunctionEntry } from '../calendar/calendar-file.ts';
import { defineLinkRoute } from '../links/link-route.ts';
import { consumeThrottle } from '../throttles/throttle.ts';
import { buildSavedValues, parseAnswerForm } from './answer-form.ts';
import { loadPartyView, type PartyView } from './party-view.ts';
import { renderRsvpPage } from './render-page.ts';
import { saveAnswers } from './save-answers.ts';
import { refreshStaleInputs } from './stale-inputs.ts';

const SUBMISSIONS_PER_HOUR = 60;

/** Leaves out what the whole party declined. An event without functions gives its days. */
async function listCalendarEntries(db: Reader, view: PartyView): Promise<ICalEventData[]> {
  const { id: eventId, name: eventName, timeZone, status } = view.event;
  const answers = view.members.flatMap((member) => member.answers);
  const openAnswers = answers.filter(({ rsvp }) => rsvp !== 'no');
  if (status === 'cancelled' || openAnswers.length === 0) return [];
  if (view.functions.length === 0) {
    const days = await listEventDays(db, eventId);
    return days.map(({ id, date }) => ({ id, start: date, allDay: true, summary: eventName }));
  }
  return listDistinct(openAnswers.map((answer) => answer.eventFunction)).map((eventFunction) =>
    toFunctionEntry({ ...eventFunction, eventName, timeZone }),
  );
}

const pageRoute = defineLinkRoute({
  kind: 'rsvp',
  method: 'get',
  summary: "Show a party's invitations, answers and passes",
  query: v.object({ saved: v.optional(v.string()) }),
  responses: { 200: 'text/html' },
  async handle(request) {
    const { store, linkPath, query, sendPage } = request;
    const view = await loadPartyView(store, request);
    return sendPage(renderRsvpPage(view, { linkPath, isSaved: query.saved !== undefined }));
  },
});

const answerRoute = defineLinkRoute({
  kind: 'rsvp',
  method: 'post',
  summary: "Save a party's answers and meals",
  responses: { 303: null },
  async handle(request) {
    const { http, link, linkPath, write, sendPage } = request;
    const values = await readFormValues(http);
    const refusalPage = await write(async (transaction): Promise<Page | null> => {
      await consumeThrottle(transaction, {
        key: ['rsvp-answer', link.id],
        limit: SUBMISSIONS_PER_HOUR,
        windowMs: MILLISECONDS_PER_HOUR,
      });
      const view = await loadPartyView(transaction, request);
      if (view.closedMessage) return { ...renderRsvpPage(view, { linkPath }), status: 409 };
      const form = refreshStaleInputs(values, buildSavedValues(view));
      if (Object.keys(form.errors).length > 0) {
        return { ...renderRsvpPage(view, { linkPath, form }), status: 409 };
      }
      const { members, errors } = parseAnswerForm(view, values, transaction);
      if (Object.keys(errors).length > 0) {
        return { ...renderRsvpPage(view, { linkPath, form: { values, errors } }), status: 400 };
      }
      await saveAnswers(transaction, view.event.id, members);
      return null;
    });
    return refusalPage ? sendPage(refusalPage) : http.redirect(`${linkPath}?saved=1`, 303);
  },
});

const calendarRoute = defineLinkRoute({
  kind: 'rsvp',
  method: 'get',
  subpath: '/calendar.ics',
  summary: "Download a party's functions as a calendar file",
  responses: { 200: 'text/calendar' },
  async handle(request) {
    const { store, http } = request;
    const view = await loadPartyView(store, request);
    return sendCalendar(http, view.event.name, await listCalendarEntries(store.db, view));
  },
});

export const rsvpPageRoutes: Route[] = [pageRoute, answerRoute, calendarRoute];
