import { joinLabels, splitLabels } from '@crm/domain/schema/labels-field';
import { type ReactNode, useState } from 'react';
import { type FieldProps, useField } from './field-frame.tsx';
import { TextField } from './text-field.tsx';

/** Edits a list of names as comma-separated text. */
export function LabelsField<V>(props: FieldProps<V>): ReactNode {
  const { value, setValue } = useField<string[]>(props.form, props.name);
  const [text, setText] = useState(() => joinLabels(value ?? []));

  function changeText(nextText: string): void {
    setText(nextText);
    setValue(splitLabels(nextText));
  }

  return <TextField {...props} value={text} onChangeText={changeText} />;
}
