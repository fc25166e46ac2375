import { useEffect } from 'react';

/** The controls that react-native-web does not activate with the key that ARIA specifies. */
const ACTIVATED_SELECTOR_BY_KEY: Record<string, string> = {
  ' ': '[role=checkbox], [role=radio], [role=tab]',
  Enter: '[role=link]',
};

const INDEX_STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

const GROUP_SELECTOR = '[role=radiogroup], [role=tablist]';
const GROUP_ITEM_SELECTOR = ':is([role=radio], [role=tab]):not([aria-disabled=true])';

function moveFocusInGroup(item: HTMLElement, indexStep: number): void {
  const group = item.closest(GROUP_SELECTOR);
  const items = [...(group?.querySelectorAll<HTMLElement>(GROUP_ITEM_SELECTOR) ?? [])];
  items.at((items.indexOf(item) + indexStep) % items.length)?.focus();
}

function handleKeyDown(event: KeyboardEvent): void {
  const { key, target, altKey, ctrlKey, metaKey, repeat } = event;
  if (!(target instanceof HTMLElement) || altKey || ctrlKey || metaKey) return;
  const activatedSelector = ACTIVATED_SELECTOR_BY_KEY[key];
  const indexStep = INDEX_STEP_BY_KEY[key];

  if (activatedSelector && target.matches(activatedSelector)) {
    event.preventDefault();
    if (!repeat) target.click();
  } else if (indexStep && target.matches(GROUP_ITEM_SELECTOR)) {
    event.preventDefault();
    moveFocusInGroup(target, indexStep);
  }
}

/** Adds Space, Enter and the arrow keys to checkboxes, radios, tabs and links. Call it once. */
export function useControlKeys(): void {
  useEffect(() => {
    // The capture phase, because `Pressable` stops Enter from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return (): void => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
