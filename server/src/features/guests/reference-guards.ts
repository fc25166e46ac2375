import { createFieldError } from '@crm/domain/api/errors';
import { listDistinct } from '@crm/domain/collections';
import { queryInChunks } from '@crm/domain/sql/reader';
import { type Change, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { findFunctionEventIds } from './function-events.ts';

function createOtherEventError(fieldName: string, noun: string): Error {
  return createFieldError('invalid', fieldName, `That ${noun} belongs to another event.`);
}

export async function assertGuestLinksValid(
  transaction: Transaction,
  changes: Change<'guests'>[],
): Promise<void> {
  const guests = listCurrentRecords(changes);
  const partyById = await transaction.findRecords(
    'parties',
    guests.map((guest) => guest.partyId),
  );
  const hostById = await transaction.findRecords(
    'guests',
    guests.map((guest) => guest.plusOneOfId),
  );
  for (const { id, eventId, partyId, plusOneOfId } of guests) {
    if (partyId && partyById.get(partyId)?.eventId !== eventId)
      throw createOtherEventError('partyId', 'party');
    if (plusOneOfId && hostById.get(plusOneOfId)?.eventId !== eventId)
      throw createOtherEventError('plusOneOfId', 'guest');
    if (plusOneOfId === id)
      throw createFieldError('invalid', 'plusOneOfId', 'A guest cannot be their own plus-one.');
  }
}

/** `guestId` and `functionId` are immutable, so only created invitations need the check. */
export async function assertInvitationsValid(
  transaction: Transaction,
  changes: Change<'invitations'>[],
): Promise<void> {
  const created = listCurrentRecords(changes.filter(({ previous }) => previous === null));
  const guestIds = listDistinct(created.map(({ guestId }) => guestId));
  const guestById = await transaction.findRecords('guests', guestIds);
  const eventIdByFunctionId = await findFunctionEventIds(
    transaction,
    created.map(({ functionId }) => functionId),
  );
  for (const { guestId, functionId } of created) {
    if (guestById.get(guestId)?.eventId !== eventIdByFunctionId.get(functionId))
      throw createOtherEventError('functionId', 'function');
  }

  const duplicates = await queryInChunks(guestIds, (chunk) =>
    transaction.db
      .selectFrom('invitations')
      .select('guestId')
      .where('guestId', 'in', chunk)
      .groupBy(['guestId', 'functionId'])
      .having((eb) => eb.fn.countAll(), '>', 1)
      .execute(),
  );
  if (duplicates.length > 0) {
    const message = 'This guest is already invited to that function.';
    throw createFieldError('duplicate', 'functionId', message);
  }
}

export async function assertHeadCountFunctionsValid(
  transaction: Transaction,
  changes: Change<'event-services'>[],
): Promise<void> {
  const lines = listCurrentRecords(changes);
  const eventIdByFunctionId = await findFunctionEventIds(
    transaction,
    lines.map((line) => line.headCountFunctionId),
  );
  for (const { eventId, headCountFunctionId } of lines) {
    if (headCountFunctionId && eventIdByFunctionId.get(headCountFunctionId) !== eventId)
      throw createOtherEventError('headCountFunctionId', 'function');
  }
}
