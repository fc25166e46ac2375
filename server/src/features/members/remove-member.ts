import { ApiError } from '@crm/domain/api/errors';
import { ACTIVE_EVENT_STATUSES } from '@crm/domain/entities/event';
import { OPEN_LEAD_STAGES } from '@crm/domain/entities/lead';
import type { Transaction } from '../../records/transaction.ts';
import { endMemberSessions } from '../accounts/sessions.ts';
import { replaceInvite } from './invites.ts';

async function reassignOpenWork(transaction: Transaction, memberId: string): Promise<void> {
  const { db, now, workspace } = transaction;
  const toOwned = ({ id }: { id: string }): { id: string; ownerId: string } => ({
    id,
    ownerId: workspace.ownerId,
  });
  const toAssigned = ({ id }: { id: string }): { id: string; assigneeId: string } => ({
    id,
    assigneeId: workspace.ownerId,
  });

  const leads = await db
    .selectFrom('leads')
    .select('id')
    .where('ownerId', '=', memberId)
    .where('stage', 'in', OPEN_LEAD_STAGES)
    .execute();
  await transaction.updateRecords('leads', leads.map(toOwned));

  const events = await db
    .selectFrom('events')
    .select('id')
    .where('ownerId', '=', memberId)
    .where('status', 'in', ACTIVE_EVENT_STATUSES)
    .execute();
  await transaction.updateRecords('events', events.map(toOwned));

  const tasks = await db
    .selectFrom('tasks')
    .select('id')
    .where('assigneeId', '=', memberId)
    .where('status', '=', 'open')
    .execute();
  await transaction.updateRecords('tasks', tasks.map(toAssigned));

  const appointments = await db
    .selectFrom('appointments')
    .select('id')
    .where('assigneeId', '=', memberId)
    .where('endAt', '>', now)
    .execute();
  await transaction.updateRecords('appointments', appointments.map(toAssigned));

  const cues = await db
    .selectFrom('cues')
    .innerJoin('functions', 'functions.id', 'cues.functionId')
    .innerJoin('event-days as day', 'day.id', 'functions.eventDayId')
    .innerJoin('events', 'events.id', 'day.eventId')
    .select('cues.id')
    .where('cues.assigneeId', '=', memberId)
    .where('events.status', 'in', ACTIVE_EVENT_STATUSES)
    .execute();
  await transaction.updateRecords('cues', cues.map(toAssigned));
}

/** Deletes the member's account and sessions. Their record stays, without its e-mail address. */
export async function removeMember(transaction: Transaction, memberId: string): Promise<void> {
  const member = await transaction.getRecord('members', memberId);
  if (member.removedAt !== null) return;
  if (member.role === 'owner') {
    throw new ApiError('conflict', 'The Owner cannot be removed. Hand over ownership first.');
  }

  await endMemberSessions(transaction, memberId);
  for (const table of ['accounts', 'password-resets', 'known-addresses'] as const) {
    await transaction.connection.db
      .deleteFrom(table)
      .where('authUid', '=', member.authUid)
      .execute();
  }
  await transaction.updateRecord('members', {
    id: memberId,
    removedAt: transaction.now,
    authUid: null,
    email: null,
  });
  await reassignOpenWork(transaction, memberId);
  await replaceInvite(transaction);
}
