import * as v from 'valibot';
import { isCalendarDate } from '../rules/calendar-date.ts';
import { isCurrencyCode } from '../rules/currency.ts';
import { MAX_AMOUNT } from '../rules/money.ts';
import { isRegionCode, parsePhone } from '../rules/phone.ts';
import { isTimeZone } from '../rules/time-zone.ts';
import type { Field } from './field.ts';

export const MAX_NAME_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_COUNT = 1_000_000;

// PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export function defineText(maxLength: number): Field<string> {
  return {
    columnType: 'text',
    schema: v.pipe(
      v.string('Enter some text.'),
      v.trim(),
      v.nonEmpty('Fill this in.'),
      v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
      v.check((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable characters.'),
    ),
  };
}

function defineFormattedText(isValid: (text: string) => boolean, message: string): Field<string> {
  return { columnType: 'text', schema: v.pipe(v.string(message), v.check(isValid, message)) };
}

export function defineInteger(min: number, max: number): Field<number> {
  return {
    columnType: 'integer',
    schema: v.pipe(
      v.number('Enter a number.'),
      v.integer('Enter a whole number.'),
      v.minValue(min, min < 0 ? 'This number is too small.' : `Enter ${min} or more.`),
      v.maxValue(max, 'This number is too large.'),
    ),
  };
}

export function defineAmount(min: number): Field<number> {
  return { ...defineInteger(min, MAX_AMOUNT), valueKind: 'amount' };
}

/** A number with at most three decimals. */
export function defineDecimal(min: number, max: number): Field<number> {
  return {
    columnType: 'real',
    schema: v.pipe(
      v.number('Enter a number.'),
      v.minValue(min, `Enter ${min} or more.`),
      v.maxValue(max, 'This number is too large.'),
      v.check((value) => Math.round(value * 1000) / 1000 === value, 'Use at most three decimals.'),
    ),
  };
}

export function defineEnum<const Value extends string>(enumValues: readonly Value[]): Field<Value> {
  const schema = v.picklist(enumValues, `Choose one of: ${enumValues.join(', ')}.`);
  return { columnType: 'text', schema, enumValues };
}

export function defineJson<Value>(schema: v.GenericSchema<unknown, Value>): Field<Value> {
  return { columnType: 'json', schema };
}

export const idField: Field<string> = {
  columnType: 'text',
  valueKind: 'id',
  schema: v.pipe(v.string('Choose a record.'), v.uuid('An id must be a UUID.'), v.toLowerCase()),
};

export function defineLink(entityName: string): Field<string> {
  return { ...idField, reference: { kind: 'link', targets: [{ entityName }] } };
}

export function defineContainer(entityName: string): Field<string> {
  return {
    ...idField,
    isImmutable: true,
    reference: { kind: 'container', targets: [{ entityName }] },
  };
}

/** A container whose entity is selected by the record's `parentType` field. */
export function defineParent(entityNameByParentType: Record<string, string>): Field<string> {
  const targets = Object.entries(entityNameByParentType).map(([parentType, entityName]) => ({
    parentType,
    entityName,
  }));
  return { ...idField, reference: { kind: 'container', targets } };
}

export const nameField: Field<string> = defineText(MAX_NAME_LENGTH);
export const notesField: Field<string> = defineText(MAX_NOTES_LENGTH);
export const countField: Field<number> = defineInteger(0, MAX_COUNT);
export const quantityField: Field<number> = defineDecimal(0.001, MAX_COUNT);
/** In the currency's minor unit. */
export const amountField: Field<number> = defineAmount(0);

export const booleanField: Field<boolean> = {
  columnType: 'boolean',
  schema: v.boolean('Choose yes or no.'),
};

export const dateField: Field<string> = {
  ...defineFormattedText(isCalendarDate, 'Enter a real date between the years 1900 and 2999.'),
  valueKind: 'date',
};

export const timeField: Field<string> = defineFormattedText(
  (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text),
  'Enter a time such as 18:30.',
);

/** Stored in UTC with milliseconds, so that text order equals time order. */
export const instantField: Field<string> = {
  columnType: 'text',
  valueKind: 'instant',
  schema: v.pipe(
    defineFormattedText(
      (text) =>
        INSTANT_PATTERN.test(text) &&
        isCalendarDate(text.slice(0, 10)) &&
        !Number.isNaN(Date.parse(text)),
      'Enter a real date and time, with its time zone.',
    ).schema,
    v.transform((text) => new Date(text).toISOString()),
  ),
};

export const currencyField: Field<string> = defineFormattedText(
  isCurrencyCode,
  'Choose a currency, such as USD or EUR.',
);

export const timeZoneField: Field<string> = defineFormattedText(
  isTimeZone,
  'Choose a time zone, such as Europe/London.',
);

export const regionField: Field<string> = defineFormattedText(
  isRegionCode,
  'Choose a country, such as US or GB.',
);

export const emailField: Field<string> = {
  columnType: 'text',
  schema: v.pipe(
    defineText(254).schema,
    v.regex(
      /^[^\s@<>(),;:"\\[\]]+@[^\s@<>(),;:"\\[\].]+(\.[^\s@<>(),;:"\\[\].]+)+$/,
      'Enter an e-mail address such as name@example.com.',
    ),
  ),
};

/** Stored as E.164. A number without a country code is parsed in the workspace's region. */
export const phoneField: Field<string> = {
  ...defineFormattedText(
    (text) => /^\+\d{4,17}$/.test(text),
    'Enter a valid phone number. Add the country code if it is from abroad.',
  ),
  normalize: (text, { workspace }) => parsePhone(text, workspace.region) ?? '',
};
