import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../options.ts';
import { Fill } from '../stack.tsx';
import { Text } from '../text.tsx';
import { useAppTheme } from '../theme.ts';
import { Touchable } from '../touchable.tsx';

/** Longer lists are narrowed by typing. */
export const MAX_VISIBLE_OPTIONS = 40;

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (option: Option<Value>) => void;
}

export function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.list}>
      {options.slice(0, MAX_VISIBLE_OPTIONS).map((option, index) => {
        const { icon: Icon, label, description, isDestructive, isDisabled } = option;
        return (
          <Touchable
            key={index}
            disabled={isDisabled}
            onPress={() => onSelect(option)}
            style={[styles.option, isDisabled && styles.disabledOption]}
          >
            {Icon && (
              <Icon size={20} color={isDestructive ? colors.error : colors.onSurfaceVariant} />
            )}
            <Fill>
              <Text tone={isDestructive ? 'danger' : undefined} numberOfLines={2}>
                {label}
              </Text>
              {description ? (
                <Text variant="secondary" numberOfLines={2}>
                  {description}
                </Text>
              ) : null}
            </Fill>
            {option.value === selectedValue && (
              <Check size={20} color={colors.primary} role="img" aria-label="Selected" />
            )}
          </Touchable>
        );
      })}
      {options.length === 0 && (
        <Text tone="muted" style={styles.note}>
          Nothing to choose from.
        </Text>
      )}
      {options.length > MAX_VISIBLE_OPTIONS && (
        <Text variant="secondary" style={styles.note}>
          Type to find more.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -16 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  disabledOption: { opacity: 0.45 },
  note: { paddingHorizontal: 16, paddingVertical: 12 },
});
