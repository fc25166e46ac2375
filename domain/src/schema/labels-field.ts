import * as v from 'valibot';
import { listDistinct } from '../collections.ts';
import { defineJson, nameField } from './field-types.ts';
import { addDefault, type Field } from './field.ts';

const MAX_LABEL_COUNT = 30;

/** A list of distinct names, such as tags or meal choices. */
export const labelsField: Field<string[]> = addDefault(
  defineJson(
    v.pipe(
      v.array(nameField.schema, 'Send a list of names.'),
      v.maxLength(MAX_LABEL_COUNT, `Use at most ${MAX_LABEL_COUNT}.`),
      v.transform((labels) => listDistinct(labels)),
    ),
  ),
  [],
);

/** A label in quotes, which may contain separators, or else the text up to the next separator. */
const LABEL_PATTERN = /\s*"((?:[^"]|""){1,500})"\s*(?=[,;]|$)|[^,;]+/g;

/** Parses the text form of a `labelsField` value, as typed in a form or a spreadsheet cell. */
export function splitLabels(text: string): string[] {
  return [...text.matchAll(LABEL_PATTERN)]
    .map(([label, quotedLabel]) => (quotedLabel?.replaceAll('""', '"') ?? label).trim())
    .filter((label) => label !== '');
}

/** The inverse of `splitLabels`. */
export function joinLabels(labels: readonly string[]): string {
  return labels
    .map((label) => (/[,;]|^"/.test(label) ? `"${label.replaceAll('"', '""')}"` : label))
    .join(', ');
}
