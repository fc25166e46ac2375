import { parseGuestPass } from '@crm/domain/rules/guest-pass';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import type { CameraFailure } from '../../data/ports/qr-scanner.ts';
import { Notice } from '../../ui/notice.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { showToast } from '../../ui/toast.tsx';

/** A code counts as presented again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 3000;

/**
 * Resolves when the app is active again. Retrying on every return to the foreground would loop on
 * Android, where a permission request itself pauses the app.
 */
async function visitSettings(openSettings: () => Promise<void>): Promise<void> {
  await openSettings();
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

function FailureNotice({
  failure,
  onRetry,
}: {
  failure: CameraFailure;
  onRetry: () => void;
}): ReactNode {
  const { openSettings } = useClient().ports.qrScanner;
  const retryAction = { label: 'Try again', onPress: onRetry };
  if (failure === 'unavailable') {
    const message = 'The camera could not start. Search by name instead.';
    return <Notice tone="warning" message={message} action={retryAction} />;
  }
  const settingsName = openSettings ? 'Settings' : 'this site’s settings in your browser';
  return (
    <Notice
      tone="warning"
      message={`To scan passes, allow the camera in ${settingsName}. You can still search by name.`}
      action={
        openSettings
          ? { label: 'Open Settings', onPress: () => visitSettings(openSettings).then(onRetry) }
          : retryAction
      }
    />
  );
}

export function PassScanner({ onScan }: { onScan: (guestId: string) => void }): ReactNode {
  const { Camera } = useClient().ports.qrScanner;
  const isFocused = useIsFocused();
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const lastScanRef = useRef({ text: '', timestamp: 0 });

  function handleScan(text: string): void {
    const lastScan = lastScanRef.current;
    const timestamp = Date.now();
    lastScanRef.current = { text, timestamp };
    if (text === lastScan.text && timestamp - lastScan.timestamp < RESCAN_DELAY_MS) return;
    const guestId = parseGuestPass(text);
    if (guestId) onScan(guestId);
    else showToast('That code is not a guest’s pass.');
  }

  if (failure) return <FailureNotice failure={failure} onRetry={() => setFailure(null)} />;
  return (
    <View style={styles.preview}>
      {isFocused && <Camera onScan={handleScan} onFailure={setFailure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: 'black' },
});
