import { addMilliseconds, MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import { type ReactNode, useState } from 'react';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { useMemberName, useViewer } from '../../data/viewer.ts';
import { useToday } from '../../ui/clock.ts';
import { fromDeviceTime, getDeviceDate } from '../../ui/device-time.ts';
import { InstantField } from '../../ui/form/date-time-field.tsx';
import { useFormValue } from '../../ui/form/use-form.ts';
import type { RecordForm } from '../../ui/form/use-record-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { type Booking, listConflicts } from './appointment-queries.ts';
import { formatAppointmentTime } from './appointment-row.tsx';

const DEFAULT_DURATION_MS = MILLISECONDS_PER_HOUR;
const DEFAULT_START_TIME = '10:00';
const MAX_NAMED_CONFLICTS = 3;

/** Returns null unless both instants are set and in order. */
function measureDuration(startAt: string | null, endAt: string | null): number | null {
  return startAt && endAt && endAt > startAt ? Date.parse(endAt) - Date.parse(startAt) : null;
}

/** Today's default is the next full hour; another day's is the morning. */
export function getDefaultTimes(date: string, now: string): { startAt: string; endAt: string } {
  const nextHour = new Date(now);
  nextHour.setHours(nextHour.getHours() + 1, 0, 0, 0);
  const startAt =
    date === getDeviceDate(now) ? nextHour.toISOString() : fromDeviceTime(date, DEFAULT_START_TIME);
  return { startAt, endAt: addMilliseconds(startAt, DEFAULT_DURATION_MS) };
}

/** A double booking is allowed, so this warns without blocking the save. */
function ConflictNotice({ booking }: { booking: Booking }): ReactNode {
  const today = useToday();
  const { member } = useViewer();
  const assigneeName = useMemberName(booking.assigneeId);
  const { rows = [], hasMore } = usePagedQuery(listConflicts, booking, MAX_NAMED_CONFLICTS);
  if (rows.length === 0) return null;
  const subject = booking.assigneeId === member.id ? 'You are' : `${assigneeName} is`;
  const conflicts = rows.map((row) => `${row.title} (${formatAppointmentTime(row, today)})`);
  return (
    <Notice
      tone="warning"
      message={`${subject} already booked: ${conflicts.join(', ')}${hasMore ? ' and more' : ''}.`}
    />
  );
}

export function AppointmentTimeFields({
  form,
  appointmentId,
}: {
  form: RecordForm<'appointments'>;
  appointmentId: string | null;
}): ReactNode {
  const startAt = useFormValue(form, 'startAt');
  const endAt = useFormValue(form, 'endAt');
  const assigneeId = useFormValue(form, 'assigneeId');
  // Kept in state, because `startAt` is null while its date is being retyped.
  const [durationMs, setDurationMs] = useState(
    measureDuration(startAt, endAt) ?? DEFAULT_DURATION_MS,
  );

  function moveEnd(nextStartAt: string | null): void {
    if (nextStartAt !== null) form.setValue('endAt', addMilliseconds(nextStartAt, durationMs));
  }

  return (
    <>
      <InstantField form={form} name="startAt" label="Start" onChange={moveEnd} />
      <InstantField
        form={form}
        name="endAt"
        label="End"
        onChange={(nextEndAt) => setDurationMs(measureDuration(startAt, nextEndAt) ?? durationMs)}
      />
      <ConflictNotice booking={{ id: appointmentId, assigneeId, startAt, endAt }} />
    </>
  );
}
