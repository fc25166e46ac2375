import { ApiError } from '@crm/domain/api/errors';
import { getCurrencyDigits } from '@crm/domain/rules/currency';
import type { FieldErrors, Values } from '@crm/domain/schema/entity';
import { makeOptional, type WriteContext } from '@crm/domain/schema/field';
import {
  amountField,
  countField,
  dateField,
  defineText,
  emailField,
  phoneField,
} from '@crm/domain/schema/field-types';
import { validateValues } from '@crm/domain/schema/validate';
import type { FormState } from '../../pages/form.ts';
import { listStatedCurrencies, parseNumber } from '../imports/values/numbers.ts';

/** The name and the occasion together must fit in a lead's title. */
const shortTextField = defineText(200);

const ENQUIRY_FIELDS = {
  name: shortTextField,
  email: makeOptional(emailField),
  phone: makeOptional(phoneField),
  occasion: makeOptional(shortTextField),
  eventDate: makeOptional(dateField),
  guestCount: makeOptional(countField),
  budget: makeOptional(amountField),
  message: makeOptional(defineText(10_000)),
};

export type Enquiry = Values<typeof ENQUIRY_FIELDS>;

/** Returns null unless `text` has exactly one reading as an amount in `currency`. */
function parseBudget(text: string, currency: string): number | null {
  const statedCurrencies = listStatedCurrencies(text);
  if (statedCurrencies.length > 0 && !statedCurrencies.includes(currency)) return null;
  const parsed = parseNumber(text, getCurrencyDigits(currency), undefined);
  return parsed && !parsed.isAmbiguous ? parsed.scaledValue : null;
}

/** Throws a 400 error that names every invalid field at once. */
export function parseEnquiry(values: FormState['values'], context: WriteContext): Enquiry {
  const { currency } = context.workspace;
  const getText = (name: keyof Enquiry): string => values[name]?.trim() ?? '';
  const guestCount = parseNumber(getText('guestCount'), 0, undefined)?.scaledValue ?? null;
  const budget = parseBudget(getText('budget'), currency);
  const message = getText('message').replaceAll('\r\n', '\n');
  const input = { ...values, guestCount, budget, message };
  const result = validateValues({ fields: ENQUIRY_FIELDS }, input, null, context);

  const errors: FieldErrors = result.isValid ? {} : result.errors;
  if (!getText('email') && !getText('phone')) {
    errors.email = 'Enter an e-mail address or a phone number, so that we can reply.';
  }
  if (getText('guestCount') && guestCount === null) {
    errors.guestCount = 'Enter one number, such as 120.';
  }
  if (getText('budget') && budget === null) {
    errors.budget = `Enter one amount in ${currency}, such as 15000.`;
  }
  if (result.isValid && Object.keys(errors).length === 0) return result.values;
  throw new ApiError('invalid', 'Check the marked fields below.', errors);
}
