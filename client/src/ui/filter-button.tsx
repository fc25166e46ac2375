import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { useActiveMembers } from '../data/viewer.ts';
import { Button } from './button.tsx';
import { chooseOption } from './dialogs/choose-option.tsx';
import type { Option } from './options.ts';

interface FilterButtonProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the selected option, and opens the list of the others. */
export function FilterButton<Value>({
  label,
  options,
  value,
  onChange,
}: FilterButtonProps<Value>): ReactNode {
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;

  async function chooseValue(): Promise<void> {
    const option = await chooseOption({ title: label, options, selectedValue: value });
    if (option) onChange(option.value);
  }

  return (
    <Button
      label={selectedLabel}
      accessibilityLabel={`${label}: ${selectedLabel}`}
      icon={ListFilter}
      onPress={chooseValue}
    />
  );
}

/** Null means everyone. Hidden in a workspace of one. */
export function MemberFilter(props: Omit<FilterButtonProps<string | null>, 'options'>): ReactNode {
  const memberOptions = useActiveMembers().map((member) => ({
    value: member.id,
    label: member.displayName,
  }));
  if (memberOptions.length < 2 && props.value === null) return null;
  return (
    <FilterButton {...props} options={[{ value: null, label: 'Everyone' }, ...memberOptions]} />
  );
}
