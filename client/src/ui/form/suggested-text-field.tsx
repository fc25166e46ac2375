import type { ReactNode } from 'react';
import { SegmentedControl } from '../segmented-control.tsx';
import { Column } from '../stack.tsx';
import { type FieldProps, useField } from './field-frame.tsx';
import { TextField } from './text-field.tsx';

const MAX_SUGGESTIONS = 4;

interface SuggestedTextFieldProps<V> extends FieldProps<V> {
  suggestions: readonly string[];
  autoFocus?: boolean;
}

/** Free text with one-tap suggestions, which keep the spelling of categories consistent. */
export function SuggestedTextField<V>({
  suggestions,
  ...props
}: SuggestedTextFieldProps<V>): ReactNode {
  const { value, setValue } = useField<string>(props.form, props.name);
  const typedText = value === null || suggestions.includes(value) ? '' : value.trim().toLowerCase();
  const options = [...new Set(suggestions)]
    .filter((suggestion) => suggestion.length <= 30 && suggestion.toLowerCase().includes(typedText))
    .slice(0, MAX_SUGGESTIONS)
    .map((suggestion) => ({ value: suggestion, label: suggestion }));
  return (
    <Column gap={8}>
      <TextField {...props} />
      {options.length > 0 && (
        <SegmentedControl label="Suggestions" options={options} value={value} onChange={setValue} />
      )}
    </Column>
  );
}
