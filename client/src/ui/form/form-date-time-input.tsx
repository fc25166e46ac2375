import { type ReactNode, useEffect, useRef } from 'react';
import { useClient } from '../../data/client-context.tsx';
import type { DateTimeInputHandle, DateTimeInputProps } from '../../data/ports/ports.ts';
import type { FieldProps } from './field-frame.tsx';
import type { InputCheck } from './use-form.ts';

/** The platform's input. It stops `form` from saving a half-typed value as an empty one. */
export function FormDateTimeInput<V>({
  form,
  name,
  mode,
  ...inputProps
}: Pick<FieldProps<V>, 'form' | 'name'> & DateTimeInputProps): ReactNode {
  const { DateTimeInput } = useClient().ports;
  const { inputChecks } = form;
  const inputRef = useRef<DateTimeInputHandle>(null);

  useEffect(() => {
    const checkInput: InputCheck = () =>
      inputRef.current?.isIncomplete() ? { [name]: `Enter a complete, real ${mode}.` } : {};
    inputChecks.add(checkInput);
    return (): void => {
      inputChecks.delete(checkInput);
    };
  }, [inputChecks, name, mode]);

  return <DateTimeInput {...inputProps} ref={inputRef} mode={mode} onSubmit={form.submit} />;
}
