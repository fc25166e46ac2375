import * as v from 'valibot';
import { guest } from '../entities/guest.ts';
import { booleanField } from '../schema/field-types.ts';
import type { RecordOf } from '../schema/registry.ts';
import { guestIdsSchema } from './invitations.ts';

export const undoCheckInSchema = v.object({ guestIds: guestIdsSchema });

export const checkInSchema = v.object({
  guestIds: guestIdsSchema,
  /** Invites the guests who are not invited to the function, instead of refusing them. */
  inviteMissing: v.optional(booleanField.schema, false),
});

export interface CheckInResult {
  checkedIn: RecordOf<'invitations'>[];
  /** These keep the time and the member of their first check-in. */
  alreadyCheckedIn: RecordOf<'invitations'>[];
}

export const walkInFields = { name: guest.fields.name, dietaryNeeds: guest.fields.dietaryNeeds };
