import type { ComponentType } from 'react';

export type CameraFailure = 'denied' | 'unavailable';

export interface QrCameraProps {
  /** Called repeatedly while a code stays in view. */
  onScan: (text: string) => void;
  onFailure: (failure: CameraFailure) => void;
}

export interface QrScanner {
  /** Fills the space that it is given. It asks for permission, and holds the camera while mounted. */
  Camera: ComponentType<QrCameraProps>;
  /** Null in browsers, where a page cannot open its own permissions. */
  openSettings: (() => Promise<void>) | null;
}
