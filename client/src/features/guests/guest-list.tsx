import { formatPhone } from '@crm/domain/rules/phone';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { MIN_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAddressColumns } from '../contacts/address-row.tsx';
import { type Guest, type GuestFilter, listGuests } from './guest-queries.ts';
import { RsvpButton } from './rsvp-button.tsx';

/** Other cells of the table hold buttons, so the name is pressable instead of the whole row. */
function NameCell({ guest }: { guest: Guest }): ReactNode {
  return (
    <Touchable onPress={() => openRecord('guests', guest.id)} style={styles.nameCell}>
      <Text variant="strong" numberOfLines={1}>
        {guest.name}
      </Text>
    </Touchable>
  );
}

interface GuestListProps {
  filter: GuestFilter;
  header: ReactNode;
  emptyState: ReactElement;
}

export function GuestList({ filter, header, emptyState }: GuestListProps): ReactNode {
  const { region } = useViewer().workspace;
  const guests = usePagedQuery(listGuests, filter);
  const addressColumns = useAddressColumns();
  const columns: TableColumn<Guest>[] = [
    { title: 'Name', flex: 3, renderCell: (guest) => <NameCell guest={guest} /> },
    { title: 'RSVP', flex: 1.5, renderCell: (guest) => <RsvpButton guest={guest} /> },
    ...addressColumns,
  ];

  return (
    <RecordList
      {...guests}
      header={header}
      renderRow={(guest) => (
        <ListRow
          title={guest.name}
          subtitle={guest.phone ? formatPhone(guest.phone, region) : guest.email}
          onPress={() => openRecord('guests', guest.id)}
          trailingControl={
            <View style={styles.rowControl}>
              <RsvpButton guest={guest} />
            </View>
          }
        />
      )}
      table={{ columns }}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  // Negative margins extend the touch target over the row's padding.
  nameCell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    marginVertical: -10,
    marginLeft: -12,
    paddingLeft: 12,
  },
  rowControl: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingRight: 4 },
});
