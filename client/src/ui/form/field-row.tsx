import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../layout.ts';

const MIN_FIELD_WIDTH = 140;

/** Lays short fields out side by side, and wraps them when the screen is too narrow. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 16 }}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>,
      )}
    </View>
  );
}
