import { getZonedDate } from '@crm/domain/rules/time-zone';
import { useViewer } from '../../data/viewer.ts';
import { useNow } from '../../ui/clock.ts';

/** Documents expire and fall due in the workspace's zone, so that the app agrees with their pages. */
export function useWorkspaceToday(): string {
  return getZonedDate(useNow(), useViewer().workspace.timeZone);
}
