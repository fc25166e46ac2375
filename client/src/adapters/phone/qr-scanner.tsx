import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect } from 'react';
import { Linking } from 'react-native';
import type { QrCameraProps, QrScanner } from '../../data/ports/qr-scanner.ts';

function Camera({ onScan, onFailure }: QrCameraProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;
  useEffect(() => {
    if (isDenied) onFailure('denied');
  }, [isDenied, onFailure]);
  if (!permission?.granted) return null;

  return (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onFailure('unavailable')}
    />
  );
}

export const phoneQrScanner: QrScanner = { Camera, openSettings: () => Linking.openSettings() };
