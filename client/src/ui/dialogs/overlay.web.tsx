import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay.tsx';

/** In a browser, `Modal` traps the focus and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  // `Modal` records the focus too late to restore it when the dialog has an `autoFocus` input.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => (): void => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
