import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, useIsActionDisabled } from './button.tsx';
import { MIN_TARGET_SIZE, RADIUS, useAppTheme } from './theme.ts';
import { runAction } from './toast.tsx';
import { Touchable } from './touchable.tsx';

/** Wraps a `Badge` whose value can be changed. `label` is the accessible name. */
export function BadgeButton({ children, ...action }: Action & { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const isDisabled = useIsActionDisabled(action);
  return (
    <Touchable
      aria-label={action.label}
      disabled={isDisabled}
      onPress={() => runAction(action.onPress)}
      style={styles.button}
    >
      {children}
      <ChevronDown
        size={16}
        color={isDisabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    // The touch target is taller than the badge, but must not make its row taller.
    marginVertical: -10,
    paddingHorizontal: 4,
    borderRadius: RADIUS.button,
  },
});
