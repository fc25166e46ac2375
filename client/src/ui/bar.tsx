import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme } from './theme.ts';

interface BarProps {
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: string;
  height?: number;
  hasTrack?: boolean;
}

/** Decorative: the value that it draws must also appear as text. */
export function Bar({ fraction, color, height = 6, hasTrack = true }: BarProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={{ borderRadius: 3, backgroundColor: hasTrack ? colors.surfaceVariant : undefined }}
    >
      <View
        style={{
          height,
          width: `${Math.min(1, Math.max(0, fraction)) * 100}%`,
          minWidth: fraction > 0 ? 4 : 0,
          borderRadius: 3,
          backgroundColor: color ?? colors.primary,
        }}
      />
    </View>
  );
}
