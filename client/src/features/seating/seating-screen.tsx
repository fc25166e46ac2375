import { sumBy } from '@crm/domain/collections';
import { formatCount } from '@crm/domain/format/count';
import { countAttendance } from '@crm/domain/queries/attendance';
import { listTables } from '@crm/domain/queries/tables';
import Armchair from 'lucide-react-native/icons/armchair';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ProgressLine } from '../../ui/progress-line.tsx';
import { Screen, Toolbar } from '../../ui/screen/screen.tsx';
import { FunctionLoader, type FunctionProps } from '../schedule/function-loader.tsx';
import { createFunctionAction } from '../schedule/function-screens.ts';
import { openAddTablesDialog } from './add-tables-dialog.tsx';
import { createAttendanceExportAction } from './export-attendance.ts';
import { createPrintAction } from './print-guest-list.ts';
import { SeatingLists } from './seating-lists.tsx';

function describeSpareSeats(spareCount: number): string {
  return `${formatCount(Math.abs(spareCount), 'seat')} ${spareCount < 0 ? 'short' : 'to spare'}`;
}

function SeatingView({ event, eventFunction }: FunctionProps): ReactNode {
  const client = useClient();
  const functionId = eventFunction.id;
  const functionKey = { eventId: event.id, functionId };
  const tables = useLiveQuery(listTables, functionId);
  const attendance = useLiveQuery(countAttendance, functionKey);
  if (!tables || !attendance) return null;
  const { seatedCount, expectedCount } = attendance;
  const spareCount = sumBy(tables, ({ capacity }) => capacity) - expectedCount;
  const addAction = {
    label: 'Add tables',
    icon: Plus,
    needsConnection: true,
    onPress: (): unknown => openAddTablesDialog(functionId, tables),
  };

  return (
    <Screen
      title={`${eventFunction.title} tables`}
      overline={event.name}
      backPath={`/events/${event.id}`}
      actions={[tables.length > 0 && addAction]}
      menuActions={[
        createFunctionAction('check-in', functionId),
        createPrintAction(client, event, functionId),
        createAttendanceExportAction(client, { event, eventFunction }),
      ]}
    >
      {tables.length === 0 ? (
        <EmptyState
          icon={Armchair}
          title="No tables yet"
          message={`Add tables for ${formatCount(expectedCount, 'expected guest')}, then seat each party in one step.`}
          actions={[addAction]}
        />
      ) : (
        <>
          <Toolbar>
            <ProgressLine
              count={seatedCount}
              total={expectedCount}
              label="seated"
              note={describeSpareSeats(spareCount)}
            />
          </Toolbar>
          <SeatingLists functionKey={functionKey} attendance={attendance} tables={tables} />
        </>
      )}
    </Screen>
  );
}

export function SeatingScreen(): ReactNode {
  return <FunctionLoader>{(records) => <SeatingView {...records} />}</FunctionLoader>;
}
