import { joinDetails } from '@crm/domain/format/labels';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { Button } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { chooseTable } from './choose-table.ts';
import { joinNames } from './party-members.ts';
import { listSeatingGroups, type SeatingFilter, type SeatingGroup } from './seating-queries.ts';

function GroupRow({ filter, group }: { filter: SeatingFilter; group: SeatingGroup }): ReactNode {
  const client = useClient();
  const { id, name, guests, tableName } = group;
  const guestNames = joinNames(guests);
  const verb = tableName === null ? 'Seat' : 'Move';
  const label = guests.length > 1 ? `${verb} ${guests.length}` : verb;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        filter.seat === 'seated' && tableName,
        guestNames !== name && guestNames,
      )}
      onPress={() => openRecord('guests', id)}
      trailingControl={
        <View style={{ paddingRight: 12, paddingVertical: 6 }}>
          <Button
            label={label}
            accessibilityLabel={`${label}: ${name}`}
            needsConnection
            onPress={() => chooseTable(client, filter.functionId, group)}
          />
        </View>
      }
    />
  );
}

interface GroupListProps {
  filter: SeatingFilter;
  header?: ReactNode;
  emptyState: ReactElement;
}

export function GroupList({ filter, ...listProps }: GroupListProps): ReactNode {
  const { rows, loadMore } = usePagedQuery(listSeatingGroups, filter);
  return (
    <RecordList
      {...listProps}
      rows={rows}
      loadMore={loadMore}
      renderRow={(group) => <GroupRow filter={filter} group={group} />}
    />
  );
}
