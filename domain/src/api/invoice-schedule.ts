import * as v from 'valibot';
import { sumBy } from '../collections.ts';
import { dateField, defineDecimal, idField } from '../schema/field-types.ts';

const MAX_INSTALMENTS = 23;

export const instalmentPercentField = defineDecimal(0.001, 100);

export const NO_BALANCE_MESSAGE = 'Together, the percentages must stay below 100.';

export function leavesBalance(percents: readonly number[]): boolean {
  return sumBy(percents, (percent) => Math.round(percent * 1000)) < 100_000;
}

export const invoiceScheduleSchema = v.object({
  /** The first invoice's id. A request that repeats it creates nothing. */
  id: v.optional(idField.schema),
  /** The due date of the final invoice, which follows the `instalments`. */
  dueOn: dateField.schema,
  instalments: v.optional(
    v.pipe(
      v.array(v.object({ percent: instalmentPercentField.schema, dueOn: dateField.schema })),
      v.maxLength(MAX_INSTALMENTS, `Use at most ${MAX_INSTALMENTS} instalments.`),
      v.check(
        (instalments) => leavesBalance(instalments.map(({ percent }) => percent)),
        NO_BALANCE_MESSAGE,
      ),
    ),
    [],
  ),
});

export type InvoiceSchedule = v.InferOutput<typeof invoiceScheduleSchema>;
