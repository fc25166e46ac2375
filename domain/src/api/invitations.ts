import * as v from 'valibot';
import { listDistinct } from '../collections.ts';
import { rsvpField } from '../entities/guest.ts';
import { booleanField, idField } from '../schema/field-types.ts';

const MAX_SELECTED_GUESTS = 20_000;
const MAX_SELECTED_FUNCTIONS = 200;
export const MAX_INVITATIONS_PER_REQUEST = 150_000;

function defineIdList(maxLength: number, plural: string): v.GenericSchema<unknown, string[]> {
  return v.pipe(
    v.array(idField.schema, `Send a list of ${plural}.`),
    v.nonEmpty(`Choose some ${plural}.`),
    v.maxLength(maxLength, `Choose at most ${maxLength} ${plural} at once.`),
    v.transform((ids) => listDistinct(ids)),
  );
}

export const guestIdsSchema = defineIdList(MAX_SELECTED_GUESTS, 'guests');

export const uninviteSchema = v.object({
  guestIds: guestIdsSchema,
  functionIds: defineIdList(MAX_SELECTED_FUNCTIONS, 'functions'),
});

export const inviteSchema = v.object({
  ...uninviteSchema.entries,
  /** Also un-invites every other guest from `functionIds`. */
  uninviteOthers: v.optional(booleanField.schema, false),
  /** Also sets the answer of `guestIds` for `functionIds`. */
  rsvp: v.optional(rsvpField.schema),
});
