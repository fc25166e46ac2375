import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from './bar.tsx';
import { Card } from './card.tsx';
import { useIsWide } from './layout.ts';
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
  const isWide = useIsWide();
  const content = (
    <>
      <Text variant="secondary" numberOfLines={2}>
        {label}
      </Text>
      <Text variant="figure" tone={tone} isTabular style={!isWide && styles.phoneFigure}>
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
  // Three tiles of five-digit amounts fill one row of a 360 px phone.
  tile: { flexGrow: 1, minWidth: 104, maxWidth: '100%' },
  phoneFigure: { fontSize: 18, lineHeight: 24 },
  content: { flexGrow: 1, paddingVertical: 12, paddingHorizontal: 10, gap: 2 },
});
