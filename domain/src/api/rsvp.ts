import * as v from 'valibot';

/** Each party of the request is counted in exactly one field. */
export const rsvpMailResultSchema = v.object({
  sentCount: v.number(),
  /** Skipped because the same address was sent the link in the last few minutes. */
  recentlySentCount: v.number(),
  withoutEmailCount: v.number(),
  /** Skipped because no member is invited to any function. */
  uninvitedCount: v.number(),
});

export type RsvpMailResult = v.InferOutput<typeof rsvpMailResultSchema>;
