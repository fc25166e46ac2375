import { joinDetails } from '@crm/domain/format/labels';
import type { ScheduledFunction } from '@crm/domain/queries/schedule';
import { formatGuestPass } from '@crm/domain/rules/guest-pass';
import { html, raw } from 'hono/html';
import { renderSVG } from 'uqr';
import { formatLongDate } from '../../format/format-date.ts';
import type { FormState } from '../../pages/form.ts';
import type { Html, Page } from '../../pages/page.ts';
import { buildSavedValues } from './answer-form.ts';
import type { PartyMember, PartyView } from './party-view.ts';
import { renderAnswerForm, renderSavedAnswers } from './render-form.ts';

/** The quiet zone that the QR standard requires, in modules. */
const QR_BORDER = 4;

interface PageOptions {
  linkPath: string;
  /** A refused submission. */
  form?: FormState;
  isSaved?: boolean;
}

function renderFunction({ title, date, startTime, endTime, venue }: ScheduledFunction): Html {
  return html`<div>
    <strong>${title}</strong>
    <p class="muted">${joinDetails(formatLongDate(date), `${startTime}–${endTime}`, venue)}</p>
  </div>`;
}

function renderSchedule({ event, functions }: PartyView, linkPath: string): Html | null {
  if (event.firstDay === null) return null;
  return html`<section class="card">
    <h2>When and where</h2>
    ${functions.length > 0 ? functions.map(renderFunction) : formatLongDate(event.firstDay)}
    <a class="button" href="${linkPath}/calendar.ics">Add to calendar</a>
  </section>`;
}

function renderPass({ guest }: PartyMember): Html {
  const svg = renderSVG(formatGuestPass(guest.id), { ecc: 'M', border: QR_BORDER });
  return html`<figure class="pass">
    <div role="img" aria-label="QR pass of ${guest.name}">${raw(svg)}</div>
    <figcaption>${guest.name}</figcaption>
  </figure>`;
}

function renderPasses({ members }: PartyView): Html | null {
  const comingMembers = members.filter(({ guest }) => guest.rsvp === 'yes');
  if (comingMembers.length === 0) return null;
  return html`<section class="card">
    <h2>Show this at the door</h2>
    <div class="columns">${comingMembers.map(renderPass)}</div>
  </section>`;
}

function renderNotice(view: PartyView, { form, isSaved }: PageOptions): Html | null {
  const { closedMessage, members, event } = view;
  if (closedMessage) return html`<p class="notice warning" role="alert">${closedMessage}</p>`;
  if (members.length === 0) return html`<p class="notice">There is nothing to answer yet.</p>`;
  if (form) {
    return html`<p class="notice danger" role="alert">Nothing was saved. Check your answers.</p>`;
  }
  if (isSaved) return html`<p class="notice" role="status">Thank you. Your answers are saved.</p>`;
  if (event.rsvpDeadline === null) return null;
  return html`<p>Please answer by ${formatLongDate(event.rsvpDeadline)}.</p>`;
}

function hasPendingAnswer({ answers }: PartyMember): boolean {
  return answers.some(({ rsvp }) => rsvp === 'pending');
}

function renderSections(view: PartyView, { linkPath, form }: PageOptions): Html {
  const formState = {
    values: { ...buildSavedValues(view), ...form?.values },
    errors: form?.errors ?? {},
  };
  const answers = view.closedMessage
    ? view.members.map(renderSavedAnswers)
    : renderAnswerForm(formState, view, linkPath);
  const passes = renderPasses(view);
  const schedule = renderSchedule(view, linkPath);
  const needsAnswers =
    form !== undefined || (!view.closedMessage && view.members.some(hasPendingAnswer));
  return needsAnswers
    ? html`${schedule} ${answers} ${passes}`
    : html`${passes} ${schedule} ${answers}`;
}

export function renderRsvpPage(view: PartyView, options: PageOptions): Page {
  const { name, status } = view.event;
  const hasSections = status !== 'cancelled' && view.members.length > 0;
  return {
    title: name,
    content: html`<h1>${name}</h1>
      ${renderNotice(view, options)} ${hasSections && renderSections(view, options)}`,
  };
}
