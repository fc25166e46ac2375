import { MAX_AMOUNT } from '../rules/money.ts';
import { getWorkspaceDate } from '../rules/time-zone.ts';
import {
  currencyField,
  dateField,
  defineAmount,
  defineDecimal,
  defineInteger,
  defineLink,
  defineText,
} from '../schema/field-types.ts';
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

export const workspaceTodayField = addComputedDefault(dateField, getWorkspaceDate);

/** In the currency's minor unit. Discounts and refunds are negative. */
export const signedAmountField = defineAmount(-MAX_AMOUNT);

export const percentField = defineDecimal(0, 100);

/** What a quote or an invoice shows under the name of the business or the client. */
export const billingAddressFields = {
  address: makeOptional(defineText(1000)),
  taxNumber: makeOptional(defineText(100)),
};
