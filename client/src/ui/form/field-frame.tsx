import { type ReactNode, useEffect } from 'react';
import { type RefCallBack, useController } from 'react-hook-form';
import { Column } from '../stack.tsx';
import { Text } from '../text.tsx';
import type { Form } from './use-form.ts';

export interface FieldProps<V> {
  form: Form<V>;
  name: keyof V & string;
  label: string;
  hint?: string;
}

interface FieldState<Value> {
  value: Value | null;
  setValue: (value: Value | null) => void;
  error: string | undefined;
  /** Lets the form focus the first invalid input. */
  registerInput: RefCallBack;
}

export function useField<Value>(
  form: Pick<Form<unknown>, 'control' | 'visibleFieldNames'>,
  name: string,
): FieldState<Value> {
  const { control, visibleFieldNames } = form;
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: registerInput } = field;

  useEffect(() => {
    visibleFieldNames.add(name);
    return (): void => {
      visibleFieldNames.delete(name);
    };
  }, [visibleFieldNames, name]);

  return {
    value: value as Value | null,
    setValue: onChange,
    error: fieldState.error?.message,
    registerInput,
  };
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above an input, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap={4}>
      {/* The input carries the same text as its accessible name. */}
      <Text aria-hidden style={{ fontSize: 14, fontWeight: '500' }}>
        {label}
      </Text>
      {children}
      {error && (
        <Text variant="secondary" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && hint ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}
