import { toLabel } from '@crm/domain/format/field-labels';
import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import { toLocalTimestamp } from '@crm/domain/rules/time-zone';
import type { Field } from '@crm/domain/schema/field';
import { joinLabels } from '@crm/domain/schema/labels-field';
import { type Cell, toDateCell } from '../files/sheet.ts';

/** When clocks go back, a local time names only its first occurrence; the second is given in UTC. */
function toInstantCell(instant: string, timeZone: string): Cell {
  const timestamp = Date.parse(instant);
  const localTimestamp = toLocalTimestamp(timestamp, timeZone);
  const isRepeatedTime =
    localTimestamp === toLocalTimestamp(timestamp - MILLISECONDS_PER_HOUR, timeZone);
  if (isRepeatedTime) return `${instant.slice(0, 16).replace('T', ' ')} UTC`;
  return { kind: 'dateTime', localTimestamp };
}

/** Lists the texts of a flat array or object. Anything nested stays JSON. */
function formatJson(value: object): string {
  const items: unknown[] = Object.values(value).filter((item) => item !== null);
  return items.every((item) => typeof item === 'string')
    ? joinLabels(items)
    : JSON.stringify(value);
}

/** For every field but amounts and references, whose cells depend on other records. */
export function toFieldCell(field: Field, value: unknown, timeZone: string): Cell {
  if (value === null || value === undefined) return null;
  if (typeof value === 'number') return value;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'string') return formatJson(value);
  if (field.valueKind === 'date') return toDateCell(value);
  if (field.valueKind === 'instant') return toInstantCell(value, timeZone);
  return field.enumValues ? toLabel(value) : value;
}
