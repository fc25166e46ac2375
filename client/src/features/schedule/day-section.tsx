import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardList } from '../../ui/card.tsx';
import { formatLongDate, formatTime } from '../../ui/date-format.ts';
import { EmptyNote } from '../../ui/empty-state.tsx';
import { useIsLargeText } from '../../ui/layout.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { MenuButton } from '../../ui/menu-button.tsx';
import { openEditForm } from '../../ui/navigation.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { openDayDialog } from './day-dialog.tsx';
import { FunctionButtons } from './function-buttons.tsx';

function FunctionRow({ eventFunction }: { eventFunction: RecordOf<'functions'> }): ReactNode {
  const { id, title, startTime, endTime, endsNextDay, venue, guestCount } = eventFunction;
  const isLargeText = useIsLargeText();
  const startText = formatTime(startTime);
  const endText = `${formatTime(endTime)}${endsNextDay ? ' +1' : ''}`;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        isLargeText && `${startText} – ${endText}`,
        venue,
        guestCount > 0 && formatCount(guestCount, 'guest'),
      )}
      leading={
        !isLargeText && (
          <View style={{ minWidth: 80 }}>
            <Text variant="strong" isTabular>
              {startText}
            </Text>
            <Text variant="secondary" isTabular>
              {endText}
            </Text>
          </View>
        )
      }
      trailingControl={<FunctionButtons id={id} title={title} />}
      onPress={() => openEditForm('functions', id)}
    />
  );
}

interface DaySectionProps {
  event: RecordOf<'events'>;
  day: RecordOf<'event-days'>;
  dayNumber: number;
  functions: RecordOf<'functions'>[];
}

export function DaySection({ event, day, dayNumber, functions }: DaySectionProps): ReactNode {
  const title = `Day ${dayNumber} · ${formatLongDate(day.date)}`;
  const changeDateAction = {
    label: 'Change date',
    icon: CalendarDays,
    needsConnection: true,
    onPress: (): unknown => openDayDialog(event, day),
  };
  const deleteAction = useDeleteAction({ entityName: 'event-days', record: day });
  return (
    <Section
      title={title}
      action={{ ...createAddAction('Add', 'functions', { eventDayId: day.id }), icon: undefined }}
      accessory={
        <MenuButton
          title={title}
          label={`Day ${dayNumber} actions`}
          actions={[changeDateAction, deleteAction]}
        />
      }
    >
      {functions.length === 0 ? (
        <EmptyNote message="No functions yet. Add what happens on this day, such as a ceremony or a dinner." />
      ) : (
        <CardList>
          {functions.map((eventFunction) => (
            <FunctionRow key={eventFunction.id} eventFunction={eventFunction} />
          ))}
        </CardList>
      )}
    </Section>
  );
}
