import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay.tsx';

/** In a browser, `Modal` traps the focus, restores it afterwards and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
