import type { LineRow, TotalRow } from '@crm/domain/format/document-lines';
import { DOCUMENT_STATE_LABELS, DOCUMENT_STATE_TONES } from '@crm/domain/format/documents';
import type { AddressBlock, DocumentView, LabelledText } from '@crm/domain/queries/document-view';
import type { DocumentState } from '@crm/domain/rules/document-states';
import { html } from 'hono/html';
import { linkWebAddresses } from '../../format/web-addresses.ts';
import { type FormState, renderField } from '../../pages/form.ts';
import type { Html } from '../../pages/page.ts';

const NOTICES: Partial<Record<DocumentState, string>> = {
  accepted: 'Thank you. This quote is accepted, and we will be in touch.',
  declined: 'This quote was declined. If you change your mind, ask us for a new one.',
  expired: 'This quote has expired. Ask us for a new one.',
  replaced: 'This quote was replaced by a newer version. Ask us if you have not received it.',
  paid: 'Thank you. This invoice is paid in full.',
  void: 'This invoice was voided. There is nothing to pay on it.',
};

function renderAddress({ label, name, details }: AddressBlock): Html {
  return html`<div>
    <p class="muted">${label}</p>
    <strong>${name}</strong>
    <p class="muted multiline">${details}</p>
  </div>`;
}

function renderFact({ label, value }: LabelledText): Html {
  return html`<div>
    <p class="muted">${label}</p>
    <p>${value}</p>
  </div>`;
}

function renderRow(label: Html | string, amount: Html | string): Html {
  return html`<tr>
    <td>${label}</td>
    <td class="number">${amount}</td>
  </tr>`;
}

function renderLine({ description, details, amount }: LineRow): Html {
  return renderRow(
    html`${description}
      <p class="muted">${details}</p>`,
    amount,
  );
}

function renderTotal({ label, value, isStrong }: TotalRow): Html {
  return isStrong
    ? renderRow(html`<strong>${label}</strong>`, html`<strong>${value}</strong>`)
    : renderRow(html`<span class="muted">${label}</span>`, value);
}

function renderSection({ label, value }: LabelledText): Html {
  const parts = linkWebAddresses(
    value,
    (url) => html`<a href="${url}" rel="noreferrer">${url}</a>`,
  );
  return html`<section class="card">
    <h2>${label}</h2>
    <p class="multiline">${parts}</p>
  </section>`;
}

function renderAnswerForm(linkPath: string, form: FormState): Html {
  return html`<form class="card" method="post" action="${linkPath}">
    <h2>Your answer</h2>
    <p class="muted">By typing your name and accepting, you agree to this quote and its terms.</p>
    ${renderField(form, { name: 'name', label: 'Your full name', autocomplete: 'name', isRequired: true })}
    <div class="row spread">
      <button type="submit" name="answer" value="accept" class="primary">Accept quote</button>
      <button type="submit" name="answer" value="decline" formnovalidate>Decline</button>
    </div>
  </form>`;
}

export function renderDocumentPage(view: DocumentView, linkPath: string, form: FormState): Html {
  const { heading, title, state } = view;
  const tone = DOCUMENT_STATE_TONES[state];
  const notice = NOTICES[state];
  return html`<div>
      <div class="row spread">
        <h1>${heading}</h1>
        <span class="badge ${tone}">${DOCUMENT_STATE_LABELS[state]}</span>
      </div>
      <p>${title}</p>
    </div>
    ${notice && html`<p class="notice ${tone}" role="status">${notice}</p>`}
    <section class="card">
      <div class="columns">${view.addresses.map(renderAddress)}</div>
      <div class="columns">${view.facts.map(renderFact)}</div>
    </section>
    <section class="card">
      <table>
        <thead>
          <tr>
            <th>Description</th>
            <th class="number">Amount</th>
          </tr>
        </thead>
        <tbody>
          ${view.lines.map(renderLine)}
        </tbody>
        <tfoot>
          ${view.totals.map(renderTotal)}
        </tfoot>
      </table>
    </section>
    ${view.sections.map(renderSection)} ${state === 'issued' && renderAnswerForm(linkPath, form)}
    <a class="button" href="${linkPath}/pdf">Download PDF</a>`;
}
