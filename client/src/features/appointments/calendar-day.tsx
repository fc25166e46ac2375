import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../ui/clock.ts';
import { formatLongDate } from '../../ui/date-format.ts';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

/** Seven columns must fit a phone's width at any text size. */
export const MAX_CALENDAR_FONT_SCALE = 1.4;

interface CalendarDayProps {
  date: string;
  isSelected: boolean;
  isOutsideMonth: boolean;
  hasAppointment: boolean;
  hasEvent: boolean;
  onSelect: (date: string) => void;
}

export function CalendarDay({
  date,
  isSelected,
  isOutsideMonth,
  hasAppointment,
  hasEvent,
  onSelect,
}: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const isToday = useToday() === date;
  const labelParts = [
    formatLongDate(date),
    hasAppointment && 'appointments',
    hasEvent && 'event day',
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isOutsideMonth ? 'body' : 'strong'}
          tone={isOutsideMonth ? 'muted' : undefined}
          isTabular
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          style={isSelected && styles.selectedText}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <Row gap={3} style={styles.markers}>
        {hasAppointment && <View style={styles.appointmentMarker} />}
        {hasEvent && <View style={styles.eventMarker} />}
      </Row>
    </Touchable>
  );
}

/** The markers differ in shape as well as in colour. */
export function CalendarLegend(): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap={16} style={styles.legend}>
      <Row gap={4}>
        <View style={styles.appointmentMarker} />
        <Text variant="secondary">Appointment</Text>
      </Row>
      <Row gap={4}>
        <View style={styles.eventMarker} />
        <Text variant="secondary">Event day</Text>
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
  },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  selectedText: { color: colors.onPrimary },
  markers: { height: 6 },
  appointmentMarker: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.primary },
  eventMarker: { width: 16, height: 6, borderRadius: 2, backgroundColor: colors.chartSecondary },
  legend: { justifyContent: 'center', flexWrap: 'wrap', paddingVertical: 8 },
}));
