import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../button.tsx';
import { Fill } from '../stack.tsx';
import { Text } from '../text.tsx';
import { MIN_TARGET_SIZE, RADIUS, useAppTheme } from '../theme.ts';
import { runAction } from '../toast.tsx';
import { Touchable } from '../touchable.tsx';

interface PickerButtonProps {
  label: string;
  text: string | null | undefined;
  placeholder?: string;
  isDisabled?: boolean;
  onPress: () => unknown;
}

/** The content of an `InputBox` whose value is picked rather than typed. */
export function PickerButton({
  label,
  text,
  placeholder = 'Choose',
  isDisabled,
  onPress,
}: PickerButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      disabled={isDisabled}
      onPress={() => runAction(onPress)}
      style={styles.button}
    >
      <Fill>
        <Text
          tone={text && !isDisabled ? undefined : 'muted'}
          numberOfLines={1}
          style={styles.text}
        >
          {text ?? placeholder}
        </Text>
      </Fill>
      {!isDisabled && <ChevronDown size={18} color={colors.onSurfaceVariant} />}
    </Touchable>
  );
}

export function ClearButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <IconButton
      label={`Clear ${label.toLowerCase()}`}
      icon={X}
      color={useAppTheme().colors.onSurfaceVariant}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADIUS.button,
  },
  text: { fontSize: 16 },
});
