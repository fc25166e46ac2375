import { isClosedStage } from '@crm/domain/entities/lead';
import { useLocalSearchParams } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bell from 'lucide-react-native/icons/bell';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useOptimisticRow } from '../../data/optimistic-updates.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { Button } from '../../ui/button.tsx';
import { goBack } from '../../ui/navigation.ts';
import { createEditAction } from '../../ui/record-actions.ts';
import { MissingRecord } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { SectionColumns } from '../../ui/section.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { LeadAppointmentsSection } from '../appointments/lead-appointments-section.tsx';
import { AttachmentsSection } from '../attachments/attachments-section.tsx';
import { QuotesSection } from '../billing/quotes-section.tsx';
import { LeadTasksSection } from '../tasks/lead-tasks-section.tsx';
import { openActivityDialog } from './activity-dialog.tsx';
import { openFollowUpDialog } from './follow-up-dialog.tsx';
import { StageBadge } from './lead-badges.tsx';
import { LeadDetails } from './lead-details.tsx';
import { LeadTimeline } from './lead-timeline.tsx';
import { chooseLeadStage, openConversionForm } from './move-lead.tsx';
import { findLeadSummary, type LeadSummary } from './pipeline-queries.ts';
import { SameDayEventsSection } from './same-day-events-section.tsx';

function LeadActions({ lead }: { lead: LeadSummary }): ReactNode {
  const client = useClient();
  const isConverted = lead.eventId !== null;
  return (
    <Row style={{ flexWrap: 'wrap' }}>
      {lead.stage === 'won' && !isConverted && (
        <Button
          label="Convert to event"
          icon={CalendarPlus}
          variant="primary"
          needsConnection
          onPress={() => openConversionForm(lead.id)}
        />
      )}
      {!isConverted && (
        <Button
          label="Move stage"
          icon={ArrowRight}
          needsConnection
          onPress={() => chooseLeadStage(client, lead)}
        />
      )}
      <Button
        label="Log activity"
        icon={Phone}
        needsConnection
        onPress={() => openActivityDialog({ initialValues: { leadId: lead.id, type: 'call' } })}
      />
      {!isClosedStage(lead.stage) && (
        <Button
          label="Set follow-up"
          icon={Bell}
          needsConnection
          onPress={() => openFollowUpDialog(lead)}
        />
      )}
    </Row>
  );
}

function LeadView({ storedLead }: { storedLead: LeadSummary }): ReactNode {
  const lead = useOptimisticRow(storedLead);
  const deleteAction = useDeleteAction({
    entityName: 'leads',
    record: lead,
    onDeleted: () => goBack('/leads'),
  });
  return (
    <Screen
      title={lead.title}
      badge={<StageBadge stage={lead.stage} />}
      backPath="/leads"
      actions={[createEditAction('leads', lead.id)]}
      menuActions={[deleteAction]}
    >
      <ScrollBody>
        <LeadActions lead={lead} />
        <SectionColumns>
          <Column>
            <LeadDetails lead={lead} />
            <QuotesSection
              parent={lead.eventId === null ? { leadId: lead.id } : { eventId: lead.eventId }}
            />
            <SameDayEventsSection lead={lead} />
            <AttachmentsSection parentType="lead" parentId={lead.id} />
          </Column>
          <Column>
            <LeadTasksSection leadId={lead.id} />
            <LeadAppointmentsSection leadId={lead.id} />
            <LeadTimeline lead={lead} />
          </Column>
        </SectionColumns>
      </ScrollBody>
    </Screen>
  );
}

export function LeadScreen(): ReactNode {
  const lead = useLiveQuery(findLeadSummary, useLocalSearchParams<{ id: string }>().id);
  if (lead === null) return <MissingRecord entityName="leads" />;
  return lead && <LeadView storedLead={lead} />;
}
