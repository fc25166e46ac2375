import type { ActivityType } from '@crm/domain/entities/activity';
import { ACTIVITY_TYPE_LABELS, joinDetails, LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { useMemberName } from '../../data/viewer.ts';
import { Button } from '../../ui/button.tsx';
import { CardList } from '../../ui/card.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatInstant } from '../../ui/date-format.ts';
import { MenuButton } from '../../ui/menu-button.tsx';
import { Section } from '../../ui/section.tsx';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { openActivityDialog } from './activity-dialog.tsx';

const ACTIVITY_ICONS: Record<ActivityType, LucideIcon> = {
  call: Phone,
  email: Mail,
  meeting: Users,
  note: StickyNote,
};

type TimelineRecord = RecordOf<'activities'> | (RecordOf<'stage-changes'> & { at: string });

async function listTimeline(db: Reader, leadId: string, limit: number): Promise<TimelineRecord[]> {
  const [activities, stageChanges] = await Promise.all([
    db
      .selectFrom('activities')
      .selectAll()
      .where('leadId', '=', leadId)
      .orderBy('at', 'desc')
      .limit(limit)
      .execute(),
    db
      .selectFrom('stage-changes')
      .selectAll()
      .select('createdAt as at')
      .where('leadId', '=', leadId)
      .orderBy('createdAt', 'desc')
      .limit(limit)
      .execute(),
  ]);
  return [...activities, ...stageChanges]
    .sort((left, right) => Date.parse(right.at) - Date.parse(left.at))
    .slice(0, limit);
}

interface TimelineEntryProps {
  icon: LucideIcon;
  title: string;
  memberId: string | null;
  at: string;
  body?: string | null;
  menu?: ReactNode;
}

function TimelineEntry({
  icon: Icon,
  title,
  memberId,
  at,
  body,
  menu,
}: TimelineEntryProps): ReactNode {
  const { colors } = useAppTheme();
  const byline = joinDetails(useMemberName(memberId), formatInstant(at, useToday()));
  return (
    <Row gap={0} style={{ alignItems: 'flex-start' }}>
      <Row gap={12} style={{ flex: 1, alignItems: 'flex-start', padding: 12 }}>
        <Icon size={20} color={colors.onSurfaceVariant} />
        <Fill>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{byline}</Text>
          {body ? (
            <Text selectable style={{ marginTop: 4 }}>
              {body}
            </Text>
          ) : null}
        </Fill>
      </Row>
      {menu}
    </Row>
  );
}

function ActivityEntry({ activity }: { activity: RecordOf<'activities'> }): ReactNode {
  const title = ACTIVITY_TYPE_LABELS[activity.type];
  const editAction = {
    label: 'Edit',
    icon: Pencil,
    needsConnection: true,
    onPress: (): unknown => openActivityDialog({ activity }),
  };
  const deleteAction = useDeleteAction({ entityName: 'activities', record: activity });
  return (
    <TimelineEntry
      icon={ACTIVITY_ICONS[activity.type]}
      title={title}
      memberId={activity.byMemberId}
      at={activity.at}
      body={activity.body}
      menu={
        <MenuButton title={title} label={`${title} actions`} actions={[editAction, deleteAction]} />
      }
    />
  );
}

export function LeadTimeline({ lead }: { lead: RecordOf<'leads'> }): ReactNode {
  const { rows, hasMore, loadMore } = usePagedQuery(listTimeline, lead.id);
  const addNoteAction = {
    label: 'Add note',
    needsConnection: true,
    onPress: (): unknown =>
      openActivityDialog({ initialValues: { leadId: lead.id, type: 'note' } }),
  };
  return (
    <Section title="Timeline" action={addNoteAction}>
      <CardList>
        {rows?.map((record) =>
          'type' in record ? (
            <ActivityEntry key={record.id} activity={record} />
          ) : (
            <TimelineEntry
              key={record.id}
              icon={ArrowRight}
              title={`Moved from ${LEAD_STAGE_LABELS[record.fromStage]} to ${LEAD_STAGE_LABELS[record.toStage]}`}
              memberId={record.byMemberId}
              at={record.at}
              body={record.lostReason}
            />
          ),
        )}
        {hasMore && <Button label="Show earlier" variant="text" onPress={loadMore} />}
        <TimelineEntry
          icon={Plus}
          title="Lead added"
          memberId={lead.createdBy}
          at={lead.createdAt}
        />
      </CardList>
    </Section>
  );
}
