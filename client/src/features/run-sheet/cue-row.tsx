import { joinDetails } from '@crm/domain/format/labels';
import type { ScheduledCue } from '@crm/domain/queries/run-sheet';
import {
  formatCueDuration,
  formatResponsible,
  getCueStatus,
  type NowAndNext,
} from '@crm/domain/rules/run-sheet';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { formatTime } from '../../ui/date-format.ts';
import { RowFrame } from '../../ui/list/list-row.tsx';
import { MenuButton } from '../../ui/menu-button.tsx';
import { openEditForm, openRecord } from '../../ui/navigation.ts';
import { Fill } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';

export interface CueListProps {
  nowAndNext: NowAndNext;
  onShiftFrom: (cue: ScheduledCue) => unknown;
}

interface CueRowProps extends CueListProps {
  cue: ScheduledCue;
  /** Says where the cue belongs, when the row is shown outside its function. */
  context?: string;
}

function CueMenu({ cue, onShiftFrom }: Pick<CueRowProps, 'cue' | 'onShiftFrom'>): ReactNode {
  const deleteAction = useDeleteAction({ entityName: 'cues', record: cue });
  const { title, vendorId, vendorName } = cue;
  return (
    <MenuButton
      title={title}
      label={`Actions for ${title}`}
      actions={[
        {
          label: 'Running late from here',
          icon: ClockAlert,
          needsConnection: true,
          onPress: () => onShiftFrom(cue),
        },
        vendorId !== null && {
          label: `Open ${vendorName}`,
          icon: Store,
          onPress: () => openRecord('vendors', vendorId),
        },
        deleteAction,
      ]}
    />
  );
}

export function CueRow({ cue, context, nowAndNext, onShiftFrom }: CueRowProps): ReactNode {
  const status = getCueStatus(nowAndNext, cue);
  const details = joinDetails(context, formatCueDuration(cue), formatResponsible(cue));
  return (
    <RowFrame
      onPress={() => openEditForm('cues', cue.id)}
      trailingControl={<CueMenu cue={cue} onShiftFrom={onShiftFrom} />}
    >
      <View style={{ minWidth: 72, alignItems: 'flex-start' }}>
        <Text variant="strong" isTabular>
          {formatTime(cue.startTime)}
        </Text>
        {cue.startsNextDay && !context && <Text variant="secondary">next day</Text>}
        {status && <Badge label={status} tone={status === 'Now' ? 'success' : 'info'} />}
      </View>
      <Fill>
        <Text variant={status ? 'strong' : 'body'}>{cue.title}</Text>
        {details !== '' && <Text variant="secondary">{details}</Text>}
        {cue.notes !== null && (
          <Text variant="secondary" tone="warning" numberOfLines={3}>
            {cue.notes}
          </Text>
        )}
      </Fill>
    </RowFrame>
  );
}
