import type { Reader } from '@crm/domain/sql/reader';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useClient, useSyncState } from '../../data/client-context.tsx';
import { isInitialSync } from '../../data/sync-loop.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { useToday } from '../../ui/clock.ts';
import { formatLongDate } from '../../ui/date-format.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { UnsentFilesSection } from '../attachments/upload-list.tsx';
import { TodaysDoorsSection } from '../check-in/todays-doors-section.tsx';
import { NewEnquiriesSection } from '../enquiries/new-enquiries-section.tsx';
import { CREATE_EVENT_ACTION } from '../events/events-screen.tsx';
import { createAddReceiptAction } from '../expenses/add-receipt-action.ts';
import { ADD_LEAD_ACTION } from '../leads/leads-screen.tsx';
import { PermissionBanner } from '../reminders/permission-banner.tsx';
import { DashboardSections } from './dashboard-sections.tsx';
import { DashboardTiles } from './dashboard-tiles.tsx';
import { createLogCallAction } from './log-call-action.ts';
import { SettingsButton } from './settings-button.tsx';

async function isWorkspaceEmpty(db: Reader): Promise<boolean> {
  const entityNames = ['events', 'leads', 'appointments'] as const;
  const firstRecords = await Promise.all(
    entityNames.map((name) => db.selectFrom(name).select('id').limit(1).executeTakeFirst()),
  );
  return firstRecords.every((record) => record === undefined);
}

export function DashboardScreen(): ReactNode {
  const client = useClient();
  const today = useToday();
  const { workspace } = useViewer();
  const isEmpty = useLiveQuery(isWorkspaceEmpty);
  const isSynced = !useSyncState(isInitialSync);

  return (
    <Screen
      title="Today"
      overline={formatLongDate(today)}
      actions={
        isEmpty === false ? [createLogCallAction(client), createAddReceiptAction(client)] : []
      }
      accessory={<SettingsButton />}
      primaryAction={isEmpty === false && ADD_LEAD_ACTION}
    >
      <ScrollBody>
        <UnsentFilesSection />
        {isEmpty && isSynced && (
          <EmptyState
            icon={Sparkles}
            title={`Welcome to ${workspace.name}`}
            message="Start with an event that is already booked, or with an enquiry that you hope to win."
            actions={[CREATE_EVENT_ACTION, ADD_LEAD_ACTION]}
          />
        )}
        {isEmpty === false && (
          <>
            <DashboardTiles />
            <TodaysDoorsSection />
            <PermissionBanner />
            <NewEnquiriesSection />
            <DashboardSections />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
