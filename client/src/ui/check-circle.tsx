import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../data/client-context.tsx';
import { createStyles, MIN_TARGET_SIZE, useAppTheme } from './theme.ts';
import { runAction } from './toast.tsx';
import { Touchable } from './touchable.tsx';

interface CheckCircleProps {
  /** The accessible name: the text of the item that it completes. */
  label: string;
  isChecked: boolean;
  /** May be asynchronous; a rejection is shown as a toast. */
  onChange: (isChecked: boolean) => unknown;
}

/** The drawing alone, for a row that is itself the checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked && <Check size={14} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

/** A checkbox that writes, so it is disabled offline. Pass it as a row's `leadingControl`. */
export function CheckCircle({ label, isChecked, onChange }: CheckCircleProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={!isOnline}
      onPress={() => runAction(() => onChange(!isChecked))}
      style={[styles.target, !isOnline && styles.disabled]}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  circle: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.onSurfaceVariant,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
