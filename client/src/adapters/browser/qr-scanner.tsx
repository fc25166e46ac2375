// expo-camera's web build is not used, because it loads its decoder from a CDN.
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps, QrScanner } from '../../data/ports/qr-scanner.ts';
import { waitForTimeout } from '../../data/wait.ts';
import type * as QrDecoder from './qr-decoder.ts';

const DECODER_URL = '/generated/qr-decoder.js';
const FRAME_INTERVAL_MS = 120;

function loadDecoder(): Promise<typeof QrDecoder> {
  return import(/* @metro-ignore */ DECODER_URL) as Promise<typeof QrDecoder>;
}

async function scanUntilAborted(
  video: HTMLVideoElement,
  onScan: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  try {
    const { decodeFrame } = await loadDecoder();
    video.srcObject = stream;
    while (!signal.aborted) {
      if (!stream.active) throw new Error('The camera stream ended');
      const text = await decodeFrame(video);
      if (text !== null) onScan(text);
      await waitForTimeout(FRAME_INTERVAL_MS, signal);
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

function Camera({ onScan, onFailure }: QrCameraProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent((error: unknown) => {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    onFailure(isDenied ? 'denied' : 'unavailable');
  });

  useEffect(() => {
    if (!videoRef.current) return undefined;
    const controller = new AbortController();
    scanUntilAborted(videoRef.current, (text) => reportScan(text), controller.signal).catch(
      (error: unknown) => reportError(error),
    );
    return (): void => controller.abort();
  }, []);

  return (
    <video
      ref={videoRef}
      aria-label="Camera"
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const browserQrScanner: QrScanner = { Camera, openSettings: null };
