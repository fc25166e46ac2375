import type { FieldErrors } from '@crm/domain/schema/entity';
import { html } from 'hono/html';
import { readBody } from '../http/request-body.ts';
import type { HttpContext } from '../http/route.ts';
import type { Html } from './page.ts';

const MAX_FORM_BYTES = 256 * 1024;

/** A refused submission is rendered again with these, so that nothing typed is lost. */
export interface FormState {
  values: Partial<Record<string, string>>;
  errors: FieldErrors;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

interface FieldOptions {
  name: string;
  label: string;
  type?: 'text' | 'email' | 'tel' | 'date' | 'textarea';
  inputMode?: 'numeric' | 'decimal';
  autocomplete?: string;
  isRequired?: boolean;
}

export async function readFormValues(http: HttpContext): Promise<FormState['values']> {
  const body = await readBody(http.env.incoming, MAX_FORM_BYTES);
  return Object.fromEntries(new URLSearchParams(body.toString()));
}

export function renderField({ values, errors }: FormState, options: FieldOptions): Html {
  const { name, label, type = 'text', inputMode, autocomplete = 'off', isRequired } = options;
  const value = values[name] ?? '';
  const error = errors[name];
  const attributes = [
    html` id="${name}" name="${name}" autocomplete="${autocomplete}"`,
    isRequired && html` required`,
    inputMode && html` inputmode="${inputMode}"`,
    error && html` aria-invalid="true" aria-describedby="${name}-error"`,
  ];
  const input =
    type === 'textarea'
      ? html`<textarea rows="4" ${attributes}>${value}</textarea>`
      : html`<input type="${type}" value="${value}" ${attributes} />`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${input} ${error && html`<p class="field-error" id="${name}-error">${error}</p>`}
  </div>`;
}
