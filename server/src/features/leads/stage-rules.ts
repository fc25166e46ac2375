import { createFieldError } from '@crm/domain/api/errors';
import type { Change } from '../../records/hooks.ts';
import type { CreateInput, Transaction } from '../../records/transaction.ts';
import { findLeadEvent } from './convert-lead.ts';

export async function recordStageChanges(
  transaction: Transaction,
  changes: Change<'leads'>[],
): Promise<void> {
  const stageChanges: CreateInput<'stage-changes'>[] = [];
  for (const { previous, current } of changes) {
    if (!previous || previous.stage === current.stage) continue;
    stageChanges.push({
      leadId: current.id,
      fromStage: previous.stage,
      toStage: current.stage,
      lostReason: current.lostReason,
      byMemberId: transaction.memberId,
      // History must not stop the lead's creator from deleting it.
      createdBy: null,
    });
  }
  await transaction.createRecords('stage-changes', stageChanges);
}

export async function assertConvertedLeadsStayWon(
  transaction: Transaction,
  changes: Change<'leads'>[],
): Promise<void> {
  for (const { previous, current } of changes) {
    if (previous?.stage !== 'won' || current.stage === 'won') continue;
    const event = await findLeadEvent(transaction, current.id);
    if (event) {
      throw createFieldError(
        'conflict',
        'stage',
        `This lead stays Won while its event, ${event.name}, exists.`,
      );
    }
  }
}
