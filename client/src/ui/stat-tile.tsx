import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from './bar.tsx';
import { Card } from './card.tsx';
import { Text } from './text.tsx';
import { type Tone, useAppTheme } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface StatTileProps {
  label: string;
  /** Several values, such as one per currency, are shown on separate lines. */
  value: string | string[];
  tone?: Tone;
  /** From 0 to 1. */
  progress?: number;
  onPress?: () => void;
}

export function StatTile({ label, value, tone, progress, onPress }: StatTileProps): ReactNode {
  const { tones } = useAppTheme();
  const content = (
    <>
      <Text variant="secondary" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="figure" tone={tone} isTabular>
        {[value].flat().join('\n')}
      </Text>
      {progress !== undefined && <Bar fraction={progress} color={tone && tones[tone].text} />}
    </>
  );
  return (
    <Card style={styles.tile}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </Card>
  );
}

/** Tiles share the row's width, and wrap when their text does not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: 92 },
  content: { flexGrow: 1, paddingVertical: 12, paddingHorizontal: 10, gap: 2 },
});
