import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { useToday } from '../../ui/clock.ts';
import { getStartOfDay } from '../../ui/device-time.ts';
import { Notice } from '../../ui/notice.tsx';
import { hasUpcomingReminder } from './reminder-queries.ts';
import { getReminderScheduler } from './reminder-scheduler.ts';

const REQUEST_TEXTS = {
  undetermined: { message: 'Turn on notifications to get your reminders.', label: 'Turn on' },
  inexact: {
    message: 'Reminders can arrive up to an hour late until you allow alarms for this app.',
    label: 'Allow alarms',
  },
};

function DeniedNotice(): ReactNode {
  const { openSettings } = useClient().ports.notifications;
  return openSettings ? (
    <Notice
      tone="warning"
      message="Notifications are off, so your reminders will not appear."
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  ) : (
    <Notice
      tone="info"
      message="Reminders appear only on this page. To get them as notifications, allow those in your browser's site settings."
    />
  );
}

/** Shown while the viewer has reminders that the device is not allowed to deliver on time. */
export function PermissionBanner(): ReactNode {
  const scheduler = getReminderScheduler(useClient());
  const permission = useStore(scheduler.permission);
  const hasReminder = useLiveQuery(
    hasUpcomingReminder,
    useViewer().member.id,
    getStartOfDay(useToday()),
  );
  if (!hasReminder || permission === null || permission === 'granted') return null;
  if (permission === 'denied') return <DeniedNotice />;
  const { message, label } = REQUEST_TEXTS[permission];
  return (
    <Notice
      tone="info"
      message={message}
      action={{ label, onPress: () => scheduler.requestPermission() }}
    />
  );
}
