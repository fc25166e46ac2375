import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
}

export function Column({ gap = 12, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap }, style]} />;
}

export function Row({ gap = 8, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles.row, { gap }, style]} />;
}

/** Takes the remaining space of a row or column. */
export function Fill({ children }: { children?: ReactNode }): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
