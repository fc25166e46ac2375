import { splitIntoChunks } from '@crm/domain/collections';
import { getMonthStart, listDates } from '@crm/domain/rules/calendar-date';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatDateParts } from '../../ui/date-format.ts';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { listEventDates } from '../events/event-date-queries.ts';
import { listAppointmentDates } from './appointment-queries.ts';
import { CalendarDay, CalendarLegend, MAX_CALENDAR_FONT_SCALE } from './calendar-day.tsx';
import {
  type CalendarView,
  DAYS_PER_WEEK,
  getAdjacentPageDate,
  getPageRange,
} from './calendar-page.ts';

interface CalendarProps {
  view: CalendarView;
  selectedDate: string;
  onSelect: (date: string) => void;
}

function CalendarHeader({ view, selectedDate, onSelect }: CalendarProps): ReactNode {
  return (
    <Row gap={0} style={styles.header}>
      <Fill>
        <Text variant="heading">
          {formatDateParts(selectedDate, { month: 'long', year: 'numeric' })}
        </Text>
      </Fill>
      <IconButton
        label={`Previous ${view}`}
        icon={ChevronLeft}
        onPress={() => onSelect(getAdjacentPageDate(view, selectedDate, -1))}
      />
      <IconButton
        label={`Next ${view}`}
        icon={ChevronRight}
        onPress={() => onSelect(getAdjacentPageDate(view, selectedDate, 1))}
      />
    </Row>
  );
}

/** A week strip or a month grid, marking the days with appointments and with events. */
export function Calendar(props: CalendarProps): ReactNode {
  const { view, selectedDate, onSelect } = props;
  const range = getPageRange(view, selectedDate, useClient().ports.getFirstWeekday());
  const dates = listDates(range);
  const appointmentDates = useLiveQuery(listAppointmentDates, range) ?? [];
  const eventDates = useLiveQuery(listEventDates, range) ?? [];

  return (
    <Card style={styles.card}>
      <CalendarHeader {...props} />
      <Row aria-hidden gap={0}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <Text
            key={date}
            variant="label"
            tone="muted"
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDateParts(date, { weekday: 'short' })}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label="Day">
        {splitIntoChunks(dates, DAYS_PER_WEEK).map((week) => (
          <Row key={week[0]} gap={0}>
            {week.map((date) => (
              <CalendarDay
                key={date}
                date={date}
                isSelected={date === selectedDate}
                isOutsideMonth={getMonthStart(date) !== getMonthStart(selectedDate)}
                hasAppointment={appointmentDates.includes(date)}
                hasEvent={eventDates.includes(date)}
                onSelect={onSelect}
              />
            ))}
          </Row>
        ))}
      </View>
      {view === 'month' && <CalendarLegend />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  header: { paddingLeft: 8 },
  weekday: { flex: 1, textAlign: 'center' },
});
