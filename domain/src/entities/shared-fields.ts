import { currencyField, defineInteger, defineLink } from '../schema/field-types.ts';
import { addComputedDefault, makeOptional } from '../schema/field.ts';

const MINUTES_PER_YEAR = 365 * 24 * 60;

/** Defaults to the caller, or to the Owner when a public page writes. */
export const assignedMemberField = addComputedDefault(
  defineLink('members'),
  ({ memberId, workspace }) => memberId ?? workspace.ownerId,
);

export const workspaceCurrencyField = addComputedDefault(
  currencyField,
  ({ workspace }) => workspace.currency,
);

export const reminderMinutesField = makeOptional(defineInteger(0, MINUTES_PER_YEAR));
