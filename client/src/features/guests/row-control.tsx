import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../ui/theme.ts';

/** Contains the whole touch target of a `BadgeButton` at the end of a list row. */
export function RowControl({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={{ minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingRight: 4 }}>
      {children}
    </View>
  );
}
