import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, useAppTheme } from './theme.ts';
import { runAction } from './toast.tsx';
import { Touchable } from './touchable.tsx';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
  /** Shown after the box, within its touch target. */
  children?: ReactNode;
}

/** Selects something. Unlike `CheckCircle`, it saves nothing and so works offline. */
export function Checkbox({ label, isChecked, onChange, children }: CheckboxProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => runAction(() => onChange(!isChecked))}
      style={styles.target}
    >
      {isChecked ? (
        <SquareCheck size={20} color={colors.primary} fill={colors.primaryContainer} />
      ) : (
        <Square size={20} color={colors.onSurfaceVariant} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADIUS.button,
  },
});
