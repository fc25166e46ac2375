import { inferStartsNextDay } from '@crm/domain/rules/cue-times';
import { readInputId } from '../../records/input-id.ts';
import type { Transaction } from '../../records/transaction.ts';

export async function fillStartsNextDay(
  transaction: Transaction,
  cues: Record<string, unknown>[],
): Promise<void> {
  const functionById = await transaction.findRecords(
    'functions',
    cues.map((cue) => readInputId(cue.functionId)),
  );
  for (const cue of cues) {
    const eventFunction = functionById.get(readInputId(cue.functionId) ?? '');
    if (eventFunction && typeof cue.startTime === 'string') {
      cue.startsNextDay ??= inferStartsNextDay(cue.startTime, eventFunction);
    }
  }
}
