import Search from 'lucide-react-native/icons/search';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { EmptyState, NoMatches } from '../../ui/empty-state.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { RecordList } from '../../ui/list/record-list.tsx';
import { openRecord } from '../../ui/navigation.ts';
import type { Option } from '../../ui/options.ts';
import { Screen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { TabStrip } from '../../ui/tab-strip.tsx';
import { runAction } from '../../ui/toast.tsx';
import {
  type SearchFilter,
  type SearchResult,
  type SearchScope,
  searchWorkspace,
} from './search-queries.ts';
import { SearchResultRow } from './search-result-row.tsx';
import { useSearchShortcut } from './search-shortcut';
import { SEARCH_SOURCES, SEARCHED_ENTITIES } from './search-sources.ts';

const SCOPE_TABS: Option<SearchScope>[] = [
  { value: 'all', label: 'All' },
  ...SEARCHED_ENTITIES.map((value) => ({ value, label: SEARCH_SOURCES[value].pluralLabel })),
];

const INDEX_STEP_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export function SearchScreen(): ReactNode {
  const { copy } = useClient();
  const isWide = useIsWide();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [filter, setFilter] = useState<SearchFilter>({ scope: 'all', searchText: '' });
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const results = usePagedQuery(searchWorkspace, filter);
  // On a phone no result is preselected, so the keyboard's Search key only closes the keyboard.
  const activeIndex = selectedIndex ?? (isWide ? 0 : undefined);
  useSearchShortcut(() => inputRef.current?.focus());

  function changeFilter(changes: Partial<SearchFilter>): void {
    setFilter({ ...filter, ...changes });
    setSelectedIndex(undefined);
  }

  function moveSelection(event: TextInputKeyPressEvent): void {
    const step = INDEX_STEP_BY_KEY[event.nativeEvent.key];
    if (step === undefined) return;
    event.preventDefault();
    const nextIndex = activeIndex === undefined ? 0 : activeIndex + step;
    if (results.rows?.[nextIndex]) setSelectedIndex(nextIndex);
  }

  function openResult({ kind, entityName, id }: SearchResult): void {
    if (kind === 'more') changeFilter({ scope: entityName });
    else openRecord(entityName, id);
  }

  async function openActiveResult(): Promise<void> {
    if (activeIndex === undefined) return;
    // After fast typing, the visible rows may still belong to an earlier `searchText`.
    const result = (await searchWorkspace(copy.db, filter, activeIndex + 1))[activeIndex];
    if (result) openResult(result);
    // Submitting blurs the input, which still needs the keys unless a record opens.
    if (result?.kind !== 'record') inputRef.current?.focus();
  }

  return (
    <Screen title="Search" backPath="/">
      <Toolbar>
        <SearchField
          ref={inputRef}
          label="Search by name, phone or e-mail"
          value={filter.searchText}
          onChange={(searchText) => changeFilter({ searchText })}
          onKeyPress={moveSelection}
          onSubmit={() => runAction(openActiveResult)}
          autoFocus
        />
      </Toolbar>
      <TabStrip
        tabs={SCOPE_TABS}
        value={filter.scope}
        onChange={(scope) => changeFilter({ scope })}
      />
      <RecordList
        key={filter.scope}
        {...results}
        activeIndex={activeIndex}
        renderRow={(result) => (
          <SearchResultRow
            result={result}
            isActive={activeIndex !== undefined && result === results.rows?.[activeIndex]}
            onPress={() => openResult(result)}
          />
        )}
        emptyState={
          filter.searchText.trim() ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Search}
              title="Search your workspace"
              message="Find any lead, event, contact, company, guest, vendor or task, even offline."
            />
          )
        }
      />
    </Screen>
  );
}
