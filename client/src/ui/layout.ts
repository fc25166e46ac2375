import { useSyncExternalStore } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 900;

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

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

/** The system's text size as a multiplier. It is 1 in a browser, which zooms the page instead. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToWindowSize, () => Dimensions.get('window').fontScale);
}

/** True where text is too large for a row's parts to stand side by side. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_FONT_SCALE;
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
