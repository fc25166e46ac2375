import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { findViewer, ViewerContext } from '../../data/viewer.ts';
import { DialogHost } from '../../ui/dialogs/dialog-host.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { openSearch } from '../../ui/navigation.ts';
import { createStyles } from '../../ui/theme.ts';
import { usePhotoRecovery } from '../attachments/use-photo-recovery.ts';
import { ReminderTapHandler } from '../reminders/reminder-tap-handler.tsx';
import { useSearchShortcut } from '../search/search-shortcut';
import { RequestedLinkHandler } from './requested-link.tsx';
import { ScreenError } from './screen-error.tsx';
import { Sidebar } from './sidebar.tsx';
import { SyncStatusBar } from './sync-status-bar.tsx';
import { TabBar } from './tab-bar.tsx';

function Workspace({ memberId }: { memberId: string }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { left, right } = useSafeAreaInsets();
  const viewer = useLiveQuery(findViewer, memberId);
  useSearchShortcut(openSearch);
  usePhotoRecovery();
  if (!viewer) return <SyncStatusBar />;

  return (
    <ViewerContext value={viewer}>
      <DialogHost>
        <View style={[styles.shell, { paddingLeft: left, paddingRight: right }]}>
          {isWide && <Sidebar />}
          {/* Edge-to-edge Android does not resize for the keyboard, so both platforms pad. */}
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SyncStatusBar />
            <View role="main" style={styles.fill}>
              <Stack
                unstable_screenErrorBoundary={ScreenError}
                screenOptions={{ headerShown: false }}
              >
                <Stack.Screen name="(tabs)" />
              </Stack>
            </View>
            {!isWide && <TabBar />}
          </KeyboardAvoidingView>
        </View>
      </DialogHost>
      <RequestedLinkHandler />
      <ReminderTapHandler />
    </ViewerContext>
  );
}

/** Navigation surrounds the stack, so it stays visible on every screen. */
export function AppLayout(): ReactNode {
  const session = useSession();
  return session.status === 'signed-in' && <Workspace memberId={session.memberId} />;
}

const useStyles = createStyles(({ colors }) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1, minWidth: 0 },
}));
