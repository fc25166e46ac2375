import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { useIsOnline } from '../data/client-context.tsx';
import { Spinner } from './spinner.tsx';
import { createStyles, MIN_TARGET_SIZE, RADIUS, useAppTheme } from './theme.ts';
import { runAction } from './toast.tsx';
import { Touchable } from './touchable.tsx';

export interface Action {
  label: string;
  icon?: LucideIcon;
  /** May be asynchronous; a rejection is shown as a toast. */
  onPress: () => unknown;
  /** Set on anything that writes or leads to a write: it is disabled while offline. */
  needsConnection?: boolean;
  isDisabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'text' | 'danger';
  isLoading?: boolean;
  /** Replaces `label` for screen readers, when several buttons share one label. */
  accessibilityLabel?: string;
}

export function useIsActionDisabled({
  isDisabled = false,
  needsConnection = false,
}: Action): boolean {
  const isOnline = useIsOnline();
  return isDisabled || (needsConnection && !isOnline);
}

function LoadingIcon({ color }: { size: number; color: string }): ReactNode {
  return <Spinner aria-hidden color={color} />;
}

export function Button({
  variant = 'secondary',
  isLoading,
  accessibilityLabel,
  ...action
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isDisabled = useIsActionDisabled(action);
  const { icon, label, onPress } = action;
  const Icon = isLoading ? LoadingIcon : icon;
  const variantProps = {
    primary: { mode: 'contained' },
    danger: { mode: 'contained', buttonColor: colors.error, textColor: colors.onError },
    secondary: { mode: 'outlined', buttonColor: colors.surface, textColor: colors.onSurface },
    text: { mode: 'text' },
  } as const;

  return (
    <PaperButton
      {...variantProps[variant]}
      icon={Icon && (({ color }): ReactNode => <Icon size={18} color={color} />)}
      disabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      onPress={() => runAction(onPress)}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={[
        styles.label,
        variant !== 'text' && (Icon ? styles.labelAfterIcon : styles.paddedLabel),
      ]}
    >
      {label}
    </PaperButton>
  );
}

export function IconButton({
  color,
  ...action
}: Action & { icon: LucideIcon; color?: string }): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isDisabled = useIsActionDisabled(action);
  const { icon: Icon, label, onPress } = action;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => runAction(onPress)}
      style={styles.iconButton}
    >
      <Icon size={22} color={isDisabled ? colors.onSurfaceDisabled : (color ?? colors.onSurface)} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    borderRadius: RADIUS.button,
    borderColor: colors.outlineVariant,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
  },
  content: { minHeight: MIN_TARGET_SIZE },
  label: { flexShrink: 1, fontSize: 15, fontWeight: '600' },
  paddedLabel: { marginHorizontal: 16 },
  labelAfterIcon: { marginLeft: 22, marginRight: 16 },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
