import { foldText } from '@crm/domain/rules/search-text';
import { type ReactNode, useState } from 'react';
import type { Option } from '../options.ts';
import { SearchField } from '../search-field.tsx';
import { Text } from '../text.tsx';
import { openDialog } from './dialog-host.tsx';
import { Dialog } from './dialog.tsx';
import { OptionList } from './option-list.tsx';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface Choice<Value> {
  title: string;
  /** Shown above the options. */
  message?: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
}

interface OptionDialogProps<Value> extends Choice<Value> {
  /** Adds a search field. The caller filters `options`. `onSubmit` defaults to picking the first. */
  search?: { text: string; onChange: (text: string) => void; onSubmit?: () => void };
  onClose: (option: Option<Value> | null) => void;
}

export function OptionDialog<Value>({
  title,
  message,
  options,
  selectedValue,
  search,
  onClose,
}: OptionDialogProps<Value>): ReactNode {
  function selectFirstOption(): void {
    const firstOption = options.find((option) => !option.isDisabled);
    if (firstOption) onClose(firstOption);
  }

  return (
    <Dialog
      title={title}
      onDismiss={() => onClose(null)}
      header={
        search && (
          <SearchField
            label="Search"
            value={search.text}
            onChange={search.onChange}
            onSubmit={search.text.trim() ? (search.onSubmit ?? selectFirstOption) : undefined}
            autoFocus
          />
        )
      }
    >
      {message !== undefined && <Text tone="muted">{message}</Text>}
      <OptionList options={options} selectedValue={selectedValue} onSelect={onClose} />
    </Dialog>
  );
}

function SearchableOptionDialog<Value>(props: OptionDialogProps<Value>): ReactNode {
  const [text, setText] = useState('');
  const term = foldText(text.trim());
  const matches = props.options.filter(({ label, description }) =>
    foldText(`${label} ${description ?? ''}`).includes(term),
  );
  // Enter picks the first option, so "India" must precede "British Indian Ocean Territory".
  const isPrefixMatch = ({ label }: Option<Value>): boolean => foldText(label).startsWith(term);
  const options = [
    ...matches.filter(isPrefixMatch),
    ...matches.filter((match) => !isPrefixMatch(match)),
  ];
  return <OptionDialog {...props} options={options} search={{ text, onChange: setText }} />;
}

/** Resolves to null when the dialog is dismissed. */
export function chooseOption<Value>(choice: Choice<Value>): Promise<Option<Value> | null> {
  const Component =
    choice.options.length >= MIN_SEARCHABLE_OPTION_COUNT ? SearchableOptionDialog : OptionDialog;
  return openDialog<Option<Value>>((close) => <Component {...choice} onClose={close} />);
}
