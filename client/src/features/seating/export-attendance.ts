import type { Client } from '../../data/client.ts';
import { getSortKey } from '../../data/copy/search.ts';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { createExportAction } from '../exports/export-actions.ts';
import type { FunctionProps } from '../schedule/function-loader.tsx';

/** A guest's table and check-in are stored on their invitation to the function. */
export function createAttendanceExportAction(
  client: Client,
  { event, eventFunction }: FunctionProps,
): IconAction {
  const action = createExportAction(client, {
    entityName: 'invitations',
    event,
    listRows: (db, limit) =>
      db
        .selectFrom('invitations')
        .innerJoin('guests', 'guests.id', 'invitations.guestId')
        .select('invitations.id')
        .where('functionId', '=', eventFunction.id)
        .orderBy(getSortKey('guests'))
        .limit(limit)
        .execute(),
  });
  return { ...action, label: 'Export tables and check-ins' };
}
