import { formatPercent } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSyncState } from '../../data/client-context.tsx';
import { PINNING_ERROR_MESSAGE } from '../../data/pinning.ts';
import type { SyncState } from '../../data/sync-loop.ts';
import { useToday } from '../../ui/clock.ts';
import { formatDate, formatTime } from '../../ui/date-format.ts';
import { getDeviceDate, getDeviceTime } from '../../ui/device-time.ts';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';

function formatSyncTime(instant: string, today: string): string {
  const date = getDeviceDate(instant);
  return date === today ? formatTime(getDeviceTime(instant)) : formatDate(date);
}

function describeStatus(
  { connection, lastSyncedAt, progress }: SyncState,
  today: string,
): { icon: LucideIcon; message: string } | null {
  if (connection === 'unverified') return { icon: ShieldAlert, message: PINNING_ERROR_MESSAGE };
  const incompleteNote = progress !== null && 'totals are incomplete';
  if (connection === 'offline') {
    const syncNote = lastSyncedAt && `last synced ${formatSyncTime(lastSyncedAt, today)}`;
    return { icon: CloudOff, message: joinDetails('Offline', syncNote, incompleteNote) };
  }
  if (progress === null) return null;
  return {
    icon: CloudDownload,
    message: joinDetails(`Syncing ${formatPercent(progress)}`, incompleteNote),
  };
}

/** Also pads for the device's status bar when there is nothing to report. */
export function SyncStatusBar(): ReactNode {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const status = describeStatus(
    useSyncState((state) => state),
    useToday(),
  );
  if (!status) return <View style={{ height: top }} />;

  const { icon: Icon, message } = status;
  return (
    <Row
      role="status"
      style={{
        justifyContent: 'center',
        padding: 8,
        paddingTop: top + 8,
        backgroundColor: colors.inverseSurface,
      }}
    >
      <StatusBar style="light" />
      <Icon size={16} color={colors.inverseOnSurface} />
      <Text variant="secondary" style={{ flexShrink: 1, color: colors.inverseOnSurface }}>
        {message}
      </Text>
    </Row>
  );
}
