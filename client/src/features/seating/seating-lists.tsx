import { formatNumber } from '@crm/domain/format/count';
import type { Attendance, FunctionKey } from '@crm/domain/queries/attendance';
import type { TableOccupancy } from '@crm/domain/queries/tables';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { EmptyNote, NoMatches } from '../../ui/empty-state.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { RecordList } from '../../ui/list/record-list.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Fill } from '../../ui/stack.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { GroupList } from './group-list.tsx';
import { TableRow } from './table-row.tsx';

type SeatingTab = 'unseated' | 'seated' | 'tables';

const EMPTY_MESSAGES: Record<SeatingTab, string> = {
  unseated: 'Everyone who is expected has a seat.',
  seated: 'Nobody has a seat yet.',
  tables: 'There are no tables yet.',
};

interface SeatingListsProps {
  functionKey: FunctionKey;
  attendance: Attendance;
  tables: TableOccupancy[];
}

function TabbedList({
  tabs,
  functionKey,
  attendance: { expectedCount, seatedCount },
  tables,
}: SeatingListsProps & { tabs: [SeatingTab, ...SeatingTab[]] }): ReactNode {
  const [tab, setTab] = useState(tabs[0]);
  const [searchText, setSearchText] = useState('');
  const labels = {
    unseated: `Unseated ${formatNumber(expectedCount - seatedCount)}`,
    seated: `Seated ${formatNumber(seatedCount)}`,
    tables: `Tables ${formatNumber(tables.length)}`,
  };
  const emptyNote = <EmptyNote message={EMPTY_MESSAGES[tab]} />;
  return (
    <Fill>
      <TabStrip
        tabs={tabs.map((value) => ({ value, label: labels[value] }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'tables' ? (
        <RecordList
          rows={tables}
          renderRow={(table) => <TableRow table={table} />}
          emptyState={emptyNote}
        />
      ) : (
        <GroupList
          filter={{ ...functionKey, seat: tab, searchText }}
          header={<SearchField label="Search guests" value={searchText} onChange={setSearchText} />}
          emptyState={searchText === '' ? emptyNote : <NoMatches />}
        />
      )}
    </Fill>
  );
}

/** A wide screen shows the tables beside the guests. */
export function SeatingLists(props: SeatingListsProps): ReactNode {
  const isWide = useIsWide();
  if (!isWide) return <TabbedList {...props} tabs={['unseated', 'seated', 'tables']} />;
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <TabbedList {...props} tabs={['unseated', 'seated']} />
      <TabbedList {...props} tabs={['tables']} />
    </View>
  );
}
