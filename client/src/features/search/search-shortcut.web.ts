import { useEffect, useEffectEvent } from 'react';

export const SEARCH_SHORTCUT_LABEL: string | null = navigator.userAgent.includes('Mac')
  ? '⌘ K'
  : 'Ctrl K';

/** Calls `onPress` on Ctrl-K or Cmd-K. */
export function useSearchShortcut(onPress: () => void): void {
  const notifyPress = useEffectEvent(onPress);
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const hasModifier = (event.ctrlKey || event.metaKey) && !event.altKey && !event.shiftKey;
      if (!hasModifier || event.key.toLowerCase() !== 'k') return;
      event.preventDefault();
      // Navigating would close an open dialog and lose what was typed in it.
      if (!document.querySelector('[aria-modal="true"]')) notifyPress();
    }
    // The capture phase, because text inputs stop their key events from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return (): void => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
