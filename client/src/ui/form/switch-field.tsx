import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { Fill, Row } from '../stack.tsx';
import { Text } from '../text.tsx';
import { MIN_TARGET_SIZE } from '../theme.ts';
import { type FieldProps, useField } from './field-frame.tsx';

export function SwitchField<V>({ form, name, label, hint }: FieldProps<V>): ReactNode {
  const { value, setValue } = useField<boolean>(form, name);
  return (
    <Row gap={12} style={{ minHeight: MIN_TARGET_SIZE }}>
      <Fill>
        <Text aria-hidden>{label}</Text>
        {hint && <Text variant="secondary">{hint}</Text>}
      </Fill>
      <Switch aria-label={label} value={value === true} onValueChange={setValue} />
    </Row>
  );
}
