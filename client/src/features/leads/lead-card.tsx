import { formatContactName } from '@crm/domain/entities/contact';
import { isClosedStage } from '@crm/domain/entities/lead';
import { formatMoney } from '@crm/domain/format/money';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient, useIsOnline } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { MemberAvatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Draggable } from '../../ui/drag-and-drop';
import { useIsWide } from '../../ui/layout.ts';
import { openRecord } from '../../ui/navigation.ts';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { runAction } from '../../ui/toast.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { NewEnquiryBadge } from '../enquiries/new-enquiries-section.tsx';
import { FollowUpBadge } from './lead-badges.tsx';
import { chooseLeadStage } from './move-lead.tsx';
import type { LeadSummary } from './pipeline-queries.ts';

export function LeadCard({ lead }: { lead: LeadSummary }): ReactNode {
  const client = useClient();
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const hasTeam = useViewer().members.length > 1;
  const subtitle = lead.lostReason ?? lead.companyName ?? formatContactName(lead);
  const chooseStage = (): Promise<void> => chooseLeadStage(client, lead);

  return (
    <Draggable id={lead.id} isDisabled={!isOnline || !isWide}>
      <Card style={styles.card}>
        <Touchable
          onPress={() => openRecord('leads', lead.id)}
          onLongPress={isOnline ? (): void => runAction(chooseStage) : undefined}
          style={styles.content}
        >
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {lead.title}
          </Text>
          <Row>
            <Fill>
              {subtitle !== '' && (
                <Text variant="secondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </Fill>
            <NewEnquiryBadge lead={lead} />
          </Row>
          <Row gap={6} style={styles.footer}>
            <Text variant="strong" isTabular style={styles.value}>
              {formatMoney(lead.value, lead.currency)}
            </Text>
            {lead.followUpAt !== null && !isClosedStage(lead.stage) && (
              <FollowUpBadge followUpAt={lead.followUpAt} />
            )}
            {lead.eventId !== null && <Badge label="Event" tone="primary" />}
            {hasTeam && !isWide && <MemberAvatar memberId={lead.ownerId} />}
          </Row>
        </Touchable>
        <View style={styles.menu}>
          <IconButton
            label={`Move ${lead.title}`}
            icon={EllipsisVertical}
            color={colors.onSurfaceVariant}
            needsConnection
            onPress={chooseStage}
          />
        </View>
      </Card>
    </Draggable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  content: { padding: 12, gap: 2 },
  title: { marginRight: 24 },
  footer: { flexWrap: 'wrap', minHeight: 28, marginTop: 4 },
  value: { flexGrow: 1 },
  menu: { position: 'absolute', top: 0, right: -2 },
});
