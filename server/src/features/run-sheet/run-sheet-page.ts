import { joinDetails } from '@crm/domain/format/labels';
import type { RunSheetFunction, ScheduledCue } from '@crm/domain/queries/run-sheet';
import {
  findNowAndNext,
  formatCueDuration,
  formatResponsible,
  formatZoneName,
  getCueStatus,
  type NowAndNext,
} from '@crm/domain/rules/run-sheet';
import { getZonedDate, getZonedTime } from '@crm/domain/rules/time-zone';
import { html } from 'hono/html';
import { formatLongDate } from '../../format/format-date.ts';
import type { Html, Page } from '../../pages/page.ts';
import { describeFunction, formatVenueTime, type RunSheetView } from './run-sheet-view.ts';

const REFRESH_SECONDS = 30;

function renderCue(cue: ScheduledCue, nowAndNext: NowAndNext, time: string, details: string): Html {
  const status = getCueStatus(nowAndNext, cue);
  return html`<li>
    <time datetime="${cue.startAt}">${time}</time>
    <div>${cue.title}${details && html`<p class="muted">${details}</p>`}</div>
    ${status && html`<span class="badge">${status}</span>`}
  </li>`;
}

function renderNowAndNext(nowAndNext: NowAndNext, venueToday: string): Html | null {
  const items = [...nowAndNext.current, ...nowAndNext.next].map((cue) => {
    const date = cue.date > venueToday && formatLongDate(cue.date);
    return renderCue(cue, nowAndNext, cue.startTime, joinDetails(date, formatResponsible(cue)));
  });
  if (items.length === 0) return null;
  return html`<section class="card">
    <h2>Now and next</h2>
    <ol class="timeline">
      ${items}
    </ol>
  </section>`;
}

function renderFunction(eventFunction: RunSheetFunction, nowAndNext: NowAndNext): Html {
  const items = eventFunction.cues.map((cue) => {
    const details = joinDetails(formatCueDuration(cue), formatResponsible(cue));
    return renderCue(cue, nowAndNext, formatVenueTime(cue.startTime, cue.startsNextDay), details);
  });
  return html`<section class="card">
    <div>
      <h2>${eventFunction.title}</h2>
      <p class="muted">${describeFunction(eventFunction)}</p>
    </div>
    ${
      items.length > 0 &&
      html`<ol class="timeline">
        ${items}
      </ol>`
    }
  </section>`;
}

export function buildRunSheetPage(
  { event, heading, notice, functions }: RunSheetView,
  linkPath: string,
  now: string,
): Page {
  const { name, status, timeZone } = event;
  const nowAndNext = findNowAndNext(status === 'cancelled' ? [] : functions, now);
  const content = html`<div>
      <h1>${name}</h1>
      <p>${heading}</p>
      <p class="muted">
        Updated at ${getZonedTime(now, timeZone)}. All times are ${formatZoneName(timeZone)}.
      </p>
    </div>
    ${notice && html`<p class="notice warning">${notice}</p>`}
    ${renderNowAndNext(nowAndNext, getZonedDate(now, timeZone))}
    ${functions.map((eventFunction) => renderFunction(eventFunction, nowAndNext))}
    <a class="button" href="${linkPath}/pdf">Download PDF</a>`;
  return { title: joinDetails(heading, name), content, refreshSeconds: REFRESH_SECONDS };
}
