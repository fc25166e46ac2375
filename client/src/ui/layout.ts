import { useSyncExternalStore } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 900;

export const SIDEBAR_WIDTH = 216;

/** Bottom padding that keeps the end of a list clear of the floating button. */
export const FAB_CLEARANCE = 88;

function subscribeToWindowSize(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True where the app shows a sidebar and tables. */
export function useIsWide(): boolean {
  return useSyncExternalStore(
    subscribeToWindowSize,
    () => Dimensions.get('window').width >= WIDE_LAYOUT_MIN_WIDTH,
  );
}

/** The horizontal padding of a screen's content. */
export function useGutter(): number {
  return useIsWide() ? 24 : 16;
}

/** The width between a screen's gutters. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const sidebarWidth = useIsWide() ? SIDEBAR_WIDTH : 0;
  return width - sidebarWidth - 2 * useGutter();
}
