// React Native reports no global key events, so phones and tablets have no shortcut.

export const SEARCH_SHORTCUT_LABEL: string | null = null;

export function useSearchShortcut(_onPress: () => void): void {}
