import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useAppTheme } from './theme.ts';

/** Use this instead of Paper's indicator, which logs a `useNativeDriver` warning in browsers. */
export function Spinner(props: ActivityIndicatorProps): ReactNode {
  return <ActivityIndicator color={useAppTheme().colors.primary} {...props} />;
}
