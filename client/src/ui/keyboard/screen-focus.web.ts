import { type RefObject, useEffect, useRef } from 'react';

function focusHeading(screen: HTMLElement): void {
  const heading = screen.querySelector('h1');
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({ preventScroll: true });
}

/** When `isActive` becomes true, focuses the screen's last focused control, or else its heading. */
export function useScreenFocus(screenRef: RefObject<unknown>, isActive: boolean): void {
  const lastControlRef = useRef<HTMLElement | null>(null);

  useEffect(() => {
    const screen = screenRef.current;
    if (!isActive || !(screen instanceof HTMLElement)) return undefined;
    const hasFocus = (): boolean => screen.contains(document.activeElement);
    if (!hasFocus()) lastControlRef.current?.focus({ preventScroll: true });
    if (!hasFocus()) focusHeading(screen);

    function storeControl({ target }: FocusEvent): void {
      // Focusing a text input again would open a touch screen's keyboard.
      const isRestorable = target instanceof HTMLElement && !target.matches('input, textarea');
      lastControlRef.current = isRestorable ? target : null;
    }
    screen.addEventListener('focusin', storeControl);
    return (): void => screen.removeEventListener('focusin', storeControl);
  }, [screenRef, isActive]);
}
