import { groupBy, listDistinct } from '@crm/domain/collections';
import { deriveGuestRsvp, listInvitationsToOverwrite } from '@crm/domain/rules/rsvp';
import type { RecordOf } from '@crm/domain/schema/registry';
import { queryInChunks, type Reader } from '@crm/domain/sql/reader';
import { type Change, hasChanged, listCurrentRecords } from '../../records/hooks.ts';
import { readInputId } from '../../records/input-id.ts';
import type { Transaction } from '../../records/transaction.ts';

type Answer = Pick<RecordOf<'invitations'>, 'id' | 'guestId' | 'rsvp' | 'createdAt'>;

/** Guests without invitations have no entry. */
async function findAnswersByGuestId(
  db: Reader,
  guestIds: readonly (string | null)[],
): Promise<Map<string, Answer[]>> {
  const answers = await queryInChunks(listDistinct(guestIds), (chunk) =>
    db
      .selectFrom('invitations')
      .select(['id', 'guestId', 'rsvp', 'createdAt'])
      .where('guestId', 'in', chunk)
      .execute(),
  );
  return groupBy(answers, (answer) => answer.guestId);
}

/** All the invitations that one transaction creates for a guest who had none count as first. */
export async function fillInheritedRsvp(
  transaction: Transaction,
  inputs: Record<string, unknown>[],
): Promise<void> {
  const unanswered = inputs.filter((input) => input.rsvp === undefined);
  const guestIds = unanswered.map((input) => readInputId(input.guestId));
  const guestById = await transaction.findRecords('guests', guestIds);
  const answersByGuestId = await findAnswersByGuestId(transaction.db, guestIds);
  for (const input of unanswered) {
    const guestId = readInputId(input.guestId) ?? '';
    const answers = answersByGuestId.get(guestId) ?? [];
    const isFirst = answers.every(({ createdAt }) => createdAt === transaction.now);
    if (isFirst) input.rsvp = guestById.get(guestId)?.rsvp;
  }
}

export async function updateGuestRsvps(
  transaction: Transaction,
  invitations: RecordOf<'invitations'>[],
): Promise<void> {
  const answersByGuestId = await findAnswersByGuestId(
    transaction.db,
    invitations.map(({ guestId }) => guestId),
  );
  await transaction.updateRecords(
    'guests',
    [...answersByGuestId].map(([id, answers]) => ({ id, rsvp: deriveGuestRsvp(answers) })),
  );
}

/** Applies an `rsvp` that was set directly on a guest to the guest's invitations. */
export async function updateInvitationRsvps(
  transaction: Transaction,
  changes: Change<'guests'>[],
): Promise<void> {
  const guests = listCurrentRecords(
    changes.filter((change) => change.previous !== null && hasChanged(change, 'rsvp')),
  );
  const answersByGuestId = await findAnswersByGuestId(
    transaction.db,
    guests.map((guest) => guest.id),
  );
  const updates = guests.flatMap(({ id: guestId, rsvp }) => {
    const answers = answersByGuestId.get(guestId);
    return answers ? listInvitationsToOverwrite(answers, rsvp).map(({ id }) => ({ id, rsvp })) : [];
  });
  await transaction.updateRecords('invitations', updates);
}
