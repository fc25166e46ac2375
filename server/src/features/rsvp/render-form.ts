import type { RecordOf } from '@crm/domain/schema/registry';
import { html } from 'hono/html';
import { formatLongDate } from '../../format/format-date.ts';
import { type FormState, renderField } from '../../pages/form.ts';
import type { Html } from '../../pages/page.ts';
import {
  buildSavedValues,
  getAnswerInputName,
  getInputName,
  listMealOptions,
} from './answer-form.ts';
import type { Answer, PartyMember, PartyView } from './party-view.ts';
import { getOriginalInputName } from './stale-inputs.ts';

const ANSWER_LABELS = { yes: 'Coming', no: 'Not coming', pending: 'No answer' };

function renderQuestion({ eventFunction }: Answer): Html {
  return eventFunction
    ? html`${eventFunction.title} <span class="muted">${formatLongDate(eventFunction.date)}</span>`
    : html`Will you come?`;
}

function renderError(message: string | undefined): Html {
  return html`${message && html`<p class="field-error">${message}</p>`}`;
}

function renderAnswerField(form: FormState, guest: RecordOf<'guests'>, answer: Answer): Html {
  const name = getAnswerInputName(guest, answer);
  const choices = (['yes', 'no'] as const).map((rsvp) => {
    const checked = form.values[name] === rsvp && 'checked';
    return html`<label class="choice">
      <input type="radio" name="${name}" value="${rsvp}" ${checked} /> ${ANSWER_LABELS[rsvp]}
    </label>`;
  });
  return html`<fieldset class="field">
    <legend>${renderQuestion(answer)}</legend>
    <div class="row">${choices}</div>
    ${renderError(form.errors[name])}
  </fieldset>`;
}

function renderMealField(form: FormState, name: string, meals: string[]): Html {
  const options = meals.map((meal) => {
    const selected = form.values[name] === meal && 'selected';
    return html`<option value="${meal}" ${selected}>${meal}</option>`;
  });
  return html`<div class="field">
    <label for="${name}">Meal</label>
    <select id="${name}" name="${name}">
      <option value="">Not chosen</option>
      ${options}
    </select>
    ${renderError(form.errors[name])}
  </div>`;
}

function renderMember(form: FormState, view: PartyView, { guest, answers }: PartyMember): Html {
  const meals = listMealOptions(view.event, guest);
  const headingId = getInputName(guest, 'heading');
  const nameField = { name: getInputName(guest, 'name'), label: 'Their name', isRequired: true };
  const dietField = { name: getInputName(guest, 'dietaryNeeds'), label: 'Dietary needs' };
  return html`<section class="card" aria-labelledby="${headingId}">
    <h2 id="${headingId}">${guest.name}</h2>
    ${guest.plusOneOfId !== null && renderField(form, nameField)}
    ${answers.map((answer) => renderAnswerField(form, guest, answer))}
    ${meals.length > 0 && renderMealField(form, getInputName(guest, 'meal'), meals)}
    ${renderField(form, dietField)}
  </section>`;
}

function renderOriginalValues(view: PartyView): Html[] {
  return Object.entries(buildSavedValues(view)).map(
    ([name, value]) =>
      html`<input type="hidden" name="${getOriginalInputName(name)}" value="${value}" />`,
  );
}

export function renderAnswerForm(form: FormState, view: PartyView, linkPath: string): Html {
  return html`<form class="stack" method="post" action="${linkPath}">
    ${view.members.map((member) => renderMember(form, view, member))} ${renderOriginalValues(view)}
    <button class="primary">Send answers</button>
  </form>`;
}

/** Replaces the form once answers are no longer accepted. */
export function renderSavedAnswers({ guest, answers }: PartyMember): Html {
  const rows = answers.map(
    (answer) =>
      html`<p class="row spread">
        <span>${renderQuestion(answer)}</span> <strong>${ANSWER_LABELS[answer.rsvp]}</strong>
      </p>`,
  );
  return html`<section class="card">
    <h2>${guest.name}</h2>
    ${rows} ${guest.meal && html`<p class="row spread">Meal <strong>${guest.meal}</strong></p>`}
  </section>`;
}
