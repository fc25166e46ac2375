import { html } from 'hono/html';
import { type FormState, renderField } from '../../pages/form.ts';
import type { Page } from '../../pages/page.ts';
import type { LinkRequest } from '../links/link-route.ts';
import { createFormToken } from './form-token.ts';

/** Hidden from people and from autofill, so only a bot gives it a value. */
export const HONEYPOT_NAME = 'website';

export function renderFormPage(request: LinkRequest, form: FormState, errorMessage?: string): Page {
  const title = 'Tell us about your event';
  const budgetLabel = `Budget (${request.workspace.currency})`;
  const content = html`<h1>${title}</h1>
    ${
      errorMessage &&
      html`<p class="notice danger" role="alert">
        <strong>Your enquiry has not been sent yet.</strong> ${errorMessage}
      </p>`
    }
    <form class="stack" method="post" action="${request.linkPath}">
      <input type="hidden" name="formToken" value="${createFormToken(request)}" />
      <div hidden>
        <label>Leave this empty <input name="${HONEYPOT_NAME}" autocomplete="off" /></label>
      </div>
      <section class="card">
        <div>
          <h2>About you</h2>
          <p class="muted">One way to reach you is enough.</p>
        </div>
        ${renderField(form, { name: 'name', label: 'Your name', autocomplete: 'name', isRequired: true })}
        ${renderField(form, { name: 'email', label: 'E-mail', type: 'email', autocomplete: 'email' })}
        ${renderField(form, { name: 'phone', label: 'Phone', type: 'tel', autocomplete: 'tel' })}
      </section>
      <section class="card">
        <div>
          <h2>Your event</h2>
          <p class="muted">All optional. Estimates are fine.</p>
        </div>
        ${renderField(form, { name: 'occasion', label: 'What are you planning?' })}
        ${renderField(form, { name: 'eventDate', label: 'Date', type: 'date' })}
        <div class="columns">
          ${renderField(form, { name: 'guestCount', label: 'Guests', inputMode: 'numeric' })}
          ${renderField(form, { name: 'budget', label: budgetLabel, inputMode: 'decimal' })}
        </div>
        ${renderField(form, { name: 'message', label: 'Message', type: 'textarea' })}
      </section>
      <button class="primary">Send enquiry</button>
    </form>`;
  return { title, content };
}

/** It repeats nothing that was sent or saved, so it is the same for known and unknown senders. */
export function renderConfirmationPage({ workspace, linkPath }: LinkRequest): Page {
  const title = 'Thank you';
  const content = html`<section class="card">
    <h1>${title}</h1>
    <p class="notice" role="status">Your enquiry has been sent.</p>
    <p>${workspace.name} will reply using the details that you gave.</p>
    <a class="button" href="${linkPath}">Send another enquiry</a>
  </section>`;
  return { title, content };
}
