import { type FieldGroup, pickChangedValues, pickWritableValues } from './validate.ts';

/**
 * The values that a client sends to turn `previous` into `next`. An amount and its currency are
 * sent together, so that a concurrent change of one cannot alter the meaning of the other.
 */
export function pickUpdateValues(
  group: FieldGroup,
  previous: Record<string, unknown>,
  next: Record<string, unknown>,
): Record<string, unknown> {
  const changedValues = pickChangedValues(previous, pickWritableValues(group, next));
  const pairedValues: Record<string, unknown> = {};
  for (const [amountName, field] of Object.entries(group.fields)) {
    const currencyName = field.currencyFieldName ?? 'currency';
    if (field.valueKind !== 'amount' || !(currencyName in group.fields)) continue;
    if (amountName in changedValues || currencyName in changedValues) {
      pairedValues[amountName] = previous[amountName];
      pairedValues[currencyName] = previous[currencyName];
    }
  }
  return { ...pairedValues, ...changedValues };
}
