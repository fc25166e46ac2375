import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { RADIUS, type Tone, useAppTheme } from './theme.ts';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const backgroundColor = useAppTheme().tones[tone].background;
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: RADIUS.badge,
        paddingHorizontal: 8,
        paddingVertical: 4,
      }}
    >
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
