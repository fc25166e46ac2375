import type { ValuesOf } from '@crm/domain/schema/registry';
import type { EventIds } from './events.mts';
import type { LeadIds } from './leads.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getRelativeInstant } from './values.mts';

type TaskParent = Pick<ValuesOf<'tasks'>, 'parentType' | 'parentId'>;

/** Each task is assigned to the member who creates it. */
export async function createTasks(
  { owner, members: [jon, marta] }: Team,
  eventIds: EventIds,
  leadIds: LeadIds,
): Promise<void> {
  const wedding: TaskParent = { parentType: 'event', parentId: eventIds.wedding };
  const summit: TaskParent = { parentType: 'event', parentId: eventIds.summit };
  const bookLaunch: TaskParent = { parentType: 'event', parentId: eventIds.bookLaunch };
  const awardsNight: TaskParent = { parentType: 'lead', parentId: leadIds.awardsNight };
  const retreat: TaskParent = { parentType: 'lead', parentId: leadIds.retreat };

  await createRecords(owner, 'tasks', [
    { ...wedding, title: 'Send final head count', dueAt: getRelativeInstant(-1, '17:00') },
    { ...wedding, title: 'Pay the florist', dueAt: getRelativeInstant(2), reminderMinutes: 60 },
    { ...wedding, title: 'Approve the menu', dueAt: getRelativeInstant(-5), status: 'done' },
    { ...awardsNight, title: 'Price a second band', dueAt: getRelativeInstant(0, '18:00') },
  ]);
  await createRecords(jon, 'tasks', [
    { ...summit, title: 'Confirm stage rigging', dueAt: getRelativeInstant(0, '16:00') },
    { ...summit, title: "Collect the speakers' slides", dueAt: getRelativeInstant(19) },
    { ...retreat, title: 'Shortlist three hotels' },
  ]);
  await createRecords(marta, 'tasks', [
    { ...wedding, title: 'Brief the shuttle drivers', dueAt: getRelativeInstant(6) },
    { ...bookLaunch, title: 'Send photos to Ruth', dueAt: getRelativeInstant(-1), status: 'done' },
  ]);
}
