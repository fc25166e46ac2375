import * as v from 'valibot';
import { idField } from '../schema/field-types.ts';

const PASS_PREFIX = 'event-crm:guest:';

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
