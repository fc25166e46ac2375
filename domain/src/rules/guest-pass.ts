import * as v from 'valibot';
import { idField } from '../schema/field-types.ts';

const PASS_PREFIX = 'event-crm:guest:';
/** Matches from the first characters of `PASS_PREFIX`, so that the rest trigger no searches. */
const TYPED_PASS_PATTERN = /event-c.*/i;

/** The text of a QR pass. It holds only the guest's id, which grants no access by itself. */
export function formatGuestPass(guestId: string): string {
  return PASS_PREFIX + guestId;
}

/** Returns the guest's id, or null when `text` is not a pass. */
export function parseGuestPass(text: string): string | null {
  if (!text.startsWith(PASS_PREFIX)) return null;
  const result = v.safeParse(idField.schema, text.slice(PASS_PREFIX.length));
  return result.success ? result.output : null;
}

/**
 * Separates a search from a pass, which a hardware scanner types after whatever the field holds.
 * `guestId` is null until the pass is complete.
 */
export function parseDoorInput(text: string): { searchText: string; guestId: string | null } {
  const typedPass = TYPED_PASS_PATTERN.exec(text)?.[0] ?? '';
  return {
    searchText: text.replace(typedPass, '').trim(),
    guestId: parseGuestPass(typedPass.trim().toLowerCase()),
  };
}
