import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from './options.ts';
import { Text } from './text.tsx';
import { createStyles, MIN_TARGET_SIZE, RADIUS } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A choice among a few short options, all visible at once. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.label} style={[styles.segment, isSelected && styles.selectedSegment]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <Text variant="strong" numberOfLines={1} style={isSelected && styles.selectedLabel}>
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, maxWidth: '100%' },
  segment: {
    maxWidth: '100%',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedSegment: { borderColor: colors.primary, backgroundColor: colors.primary },
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.button,
  },
  selectedLabel: { color: colors.onPrimary },
}));
