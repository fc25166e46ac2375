import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { chooseOption } from '../dialogs/choose-option.tsx';
import type { Option } from '../options.ts';
import { SegmentedControl } from '../segmented-control.tsx';
import { InputBox } from '../text-input.tsx';
import { FieldFrame, type FieldProps, useField } from './field-frame.tsx';
import { PickerButton } from './picker-button.tsx';
import { useFormValue } from './use-form.ts';

interface ChoiceFieldProps<V, Value = unknown> extends FieldProps<V> {
  options: readonly Option<Value>[];
  isDisabled?: boolean;
}

/** Opens a list of the options, with a search field when there are many. */
export function ChoiceField<V, Value = unknown>({
  form,
  name,
  label,
  hint,
  options,
  isDisabled,
  onPick,
}: ChoiceFieldProps<V, Value> & { onPick?: (value: Value) => void }): ReactNode {
  const { value, setValue, error } = useField<Value>(form, name);
  // A valid value can be missing from the options, such as an alias of a time zone.
  const text =
    options.find((option) => option.value === value)?.label ??
    (typeof value === 'string' ? value : null);

  async function chooseValue(): Promise<void> {
    const option = await chooseOption({ title: label, options, selectedValue: value as Value });
    if (!option) return;
    setValue(option.value);
    onPick?.(option.value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox hasError={error !== undefined}>
        <PickerButton label={label} text={text} isDisabled={isDisabled} onPress={chooseValue} />
      </InputBox>
    </FieldFrame>
  );
}

export function SegmentedField<V>({
  form,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<V>): ReactNode {
  const { value, setValue, error } = useField<unknown>(form, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

/** Hidden when there is nobody else to choose. */
export function MemberField<V>({
  isOptional,
  ...props
}: FieldProps<V> & { isOptional?: boolean }): ReactNode {
  const selectedId = useFormValue(props.form, props.name);
  const memberOptions = useViewer()
    .members.filter((member) => member.removedAt === null || member.id === selectedId)
    .map((member) => ({ value: member.id, label: member.displayName }));
  const options = isOptional ? [{ value: null, label: 'Nobody' }, ...memberOptions] : memberOptions;
  return options.length > 1 && <ChoiceField {...props} options={options} />;
}
