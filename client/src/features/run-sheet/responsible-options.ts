import type { RunSheetFunction } from '@crm/domain/queries/run-sheet';
import { listCues } from '@crm/domain/rules/run-sheet';
import type { Option } from '../../ui/options.ts';

/** The members and vendors who have a cue, after an option for all of them. */
export function listResponsibleOptions(functions: RunSheetFunction[]): Option<string | null>[] {
  const nameById = new Map<string, string>();
  for (const { assigneeId, assigneeName, vendorId, vendorName } of listCues(functions)) {
    if (assigneeId && assigneeName) nameById.set(assigneeId, assigneeName);
    if (vendorId && vendorName) nameById.set(vendorId, vendorName);
  }
  const options = [...nameById]
    .map(([value, label]) => ({ value, label }))
    .sort((left, right) => left.label.localeCompare(right.label));
  return [{ value: null, label: 'Everyone' }, ...options];
}
