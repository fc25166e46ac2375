import type { Reader } from '@crm/domain/sql/reader';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { OptionDialog } from '../dialogs/choose-option.tsx';
import { openDialog } from '../dialogs/dialog-host.tsx';
import { MAX_VISIBLE_OPTIONS } from '../dialogs/option-list.tsx';
import type { Option } from '../options.ts';
import { runAction } from '../toast.tsx';

export interface CreationDialogProps {
  searchText: string;
  onClose: (record: { id: string } | null) => void;
}

export interface RecordSource {
  /** Each option's value is a record id. */
  searchOptions: (db: Reader, searchText: string, limit: number) => Promise<Option<string>[]>;
  /** Offers to create the missing record without leaving the form. */
  creation?: { label: string; Dialog: ComponentType<CreationDialogProps> };
}

interface RecordPickerOptions {
  title: string;
  source: RecordSource;
  selectedId?: string | null;
}

/** The search text for a record to create, or the id of an existing one. */
type Selection = { searchText: string } | string;

function RecordPicker({
  title,
  source,
  selectedId,
  onClose,
}: RecordPickerOptions & { onClose: (selection: Selection | null) => void }): ReactNode {
  const { copy } = useClient();
  const [text, setText] = useState('');
  const { rows = [] } = usePagedQuery(source.searchOptions, text);
  const searchText = text.trim();
  const creationOptions: Option<Selection>[] = source.creation
    ? [{ value: { searchText }, label: source.creation.label, description: searchText, icon: Plus }]
    : [];

  // `rows` may still belong to an earlier `text`, so Enter runs its own query.
  async function selectFirstMatch(): Promise<void> {
    const matches = await source.searchOptions(copy.db, text, MAX_VISIBLE_OPTIONS);
    const option = [...matches, ...creationOptions].find(({ isDisabled }) => !isDisabled);
    if (option) onClose(option.value);
  }

  return (
    <OptionDialog<Selection>
      title={title}
      // Enter picks the first option, so matches go before the offer to create.
      options={searchText ? [...rows, ...creationOptions] : [...creationOptions, ...rows]}
      selectedValue={selectedId ?? undefined}
      search={{ text, onChange: setText, onSubmit: () => runAction(selectFirstMatch) }}
      onClose={(option) => onClose(option?.value ?? null)}
    />
  );
}

/** Resolves to the id of the chosen or newly created record, or to null when cancelled. */
export async function pickRecord(options: RecordPickerOptions): Promise<string | null> {
  const selection = await openDialog<Selection>((close) => (
    <RecordPicker {...options} onClose={close} />
  ));
  if (selection === null || typeof selection === 'string') return selection;
  const { creation } = options.source;
  const record = await openDialog<{ id: string }>(
    (close) => creation && <creation.Dialog searchText={selection.searchText} onClose={close} />,
  );
  return record?.id ?? null;
}
