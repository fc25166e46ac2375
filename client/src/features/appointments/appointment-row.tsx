import { joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { MemberAvatar } from '../../ui/avatar.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatInstant, formatTime } from '../../ui/date-format.ts';
import { getDeviceDate, getDeviceTime } from '../../ui/device-time.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';

/** "Tomorrow, 14:00–15:00". The start's date is omitted when it equals `impliedDate`. */
export function formatAppointmentTime(
  { startAt, endAt }: RecordOf<'appointments'>,
  today: string,
  impliedDate?: string,
): string {
  const formatBound = (instant: string, omittedDate?: string): string =>
    getDeviceDate(instant) === omittedDate
      ? formatTime(getDeviceTime(instant))
      : formatInstant(instant, today);
  return `${formatBound(startAt, impliedDate)}–${formatBound(endAt, getDeviceDate(startAt))}`;
}

interface AppointmentRowProps {
  appointment: RecordOf<'appointments'>;
  /** The date of a list that shows one day. */
  listDate?: string;
}

export function AppointmentRow({ appointment, listDate }: AppointmentRowProps): ReactNode {
  const time = formatAppointmentTime(appointment, useToday(), listDate);
  return (
    <ListRow
      title={appointment.title}
      subtitle={joinDetails(time, appointment.location)}
      icon={Clock}
      trailing={<MemberAvatar memberId={appointment.assigneeId} />}
      onPress={() => openRecord('appointments', appointment.id)}
    />
  );
}
