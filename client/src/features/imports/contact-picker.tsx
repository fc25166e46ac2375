import { formatCount, formatNumber } from '@crm/domain/format/count';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Divider } from '../../ui/card.tsx';
import { CheckMark } from '../../ui/check-circle.tsx';
import { NoMatches } from '../../ui/empty-state.tsx';
import { useGutter } from '../../ui/layout.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import { Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Fill } from '../../ui/stack.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { type AddressBookEntry, searchEntries } from './address-book-entries.ts';

interface ContactPickerProps {
  entries: AddressBookEntry[];
  header: ReactNode;
  emptyState: ReactElement;
  onPick: (entries: AddressBookEntry[]) => void;
}

export function ContactPicker({
  entries,
  header,
  emptyState,
  onPick,
}: ContactPickerProps): ReactNode {
  const paddingHorizontal = useGutter();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const matches = searchEntries(entries, useDeferredValue(searchText));
  const areAllSelected = matches.length > 0 && matches.every(({ id }) => selectedIds.has(id));

  function setSelected(changedEntries: AddressBookEntry[], isSelected: boolean): void {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      for (const { id } of changedEntries) {
        if (isSelected) ids.add(id);
        else ids.delete(id);
      }
      return ids;
    });
  }

  function renderEntry(entry: AddressBookEntry): ReactNode {
    const isSelected = selectedIds.has(entry.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => setSelected([entry], !isSelected)}
      >
        <ListRow
          title={entry.title}
          subtitle={entry.subtitle}
          leading={<CheckMark isChecked={isSelected} />}
        />
      </Touchable>
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField
          label={`Search ${formatCount(entries.length, 'contact')}`}
          value={searchText}
          onChange={setSearchText}
        />
      </Toolbar>
      <Fill>
        <RecordList
          rows={matches}
          header={header}
          renderRow={renderEntry}
          emptyState={entries.length > 0 ? <NoMatches /> : emptyState}
        />
      </Fill>
      <Divider />
      <View style={[styles.footer, { paddingHorizontal }]}>
        <Button
          label={areAllSelected ? 'Deselect all' : 'Select all'}
          isDisabled={matches.length === 0}
          onPress={() => setSelected(matches, !areAllSelected)}
        />
        <Fill>
          <Button
            label={
              selectedIds.size > 0 ? `Continue with ${formatNumber(selectedIds.size)}` : 'Continue'
            }
            variant="primary"
            needsConnection
            isDisabled={selectedIds.size === 0}
            onPress={() => onPick(entries.filter(({ id }) => selectedIds.has(id)))}
          />
        </Fill>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 8, paddingVertical: 12 },
});
