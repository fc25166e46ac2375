import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatLongDate } from '../../ui/date-format.ts';
import { useIsWide } from '../../ui/layout.ts';
import { ListSection } from '../../ui/list/list-section.tsx';
import { toOptions } from '../../ui/options.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { ScrollBody, SecondaryScreen, Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { SectionColumns } from '../../ui/section.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Column, Fill, Row } from '../../ui/stack.tsx';
import { listEventsOnDate } from '../events/event-date-queries.ts';
import { EventRow } from '../events/event-row.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { PermissionBanner } from '../reminders/permission-banner.tsx';
import { listDayAppointments } from './appointment-queries.ts';
import { AppointmentRow } from './appointment-row.tsx';
import { AppointmentSearchResults } from './appointment-search-results.tsx';
import type { CalendarView } from './calendar-page.ts';
import { Calendar } from './calendar.tsx';
import { useDateParam } from './use-date-param.ts';

const VIEW_OPTIONS = toOptions<CalendarView>({ week: 'Week', month: 'Month' });
const INITIAL_APPOINTMENT_COUNT = 25;

function DayAgenda({ date }: { date: string }): ReactNode {
  return (
    <Column>
      <ListSection
        title={formatLongDate(date)}
        listRows={listDayAppointments}
        filter={date}
        initialRowCount={INITIAL_APPOINTMENT_COUNT}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} listDate={date} />}
        emptyMessage="No appointments on this day. Add a meeting, a tasting or a site visit."
      />
      <ListSection
        title="Events"
        listRows={listEventsOnDate}
        filter={{ date }}
        renderRow={(event) => <EventRow event={event} />}
      />
    </Column>
  );
}

export function AppointmentsScreen(): ReactNode {
  const today = useToday();
  const params = useLocalSearchParams<{ view?: string }>();
  const defaultView = useIsWide() ? 'month' : 'week';
  const view = VIEW_OPTIONS.find(({ value }) => value === params.view)?.value ?? defaultView;
  const date = useDateParam();
  const [searchText, setSearchText] = useState('');
  const exportAction = useExportAction('appointments');
  const selectDate = (nextDate: string): void => router.setParams({ date: nextDate });

  return (
    <SecondaryScreen
      title="Appointments"
      primaryAction={createAddAction('Add appointment', 'appointments', { date })}
      menuActions={[{ ...exportAction, label: 'Export all appointments' }]}
    >
      <Toolbar>
        <SearchField label="Search appointments" value={searchText} onChange={setSearchText} />
      </Toolbar>
      {searchText.trim() ? (
        <AppointmentSearchResults searchText={searchText} />
      ) : (
        <ScrollBody>
          <PermissionBanner />
          <SectionColumns>
            <Column>
              <Row>
                <Fill>
                  <SegmentedControl
                    label="View"
                    options={VIEW_OPTIONS}
                    value={view}
                    onChange={(value) => router.setParams({ view: value })}
                  />
                </Fill>
                <Button label="Today" onPress={() => selectDate(today)} />
              </Row>
              <Calendar view={view} selectedDate={date} onSelect={selectDate} />
            </Column>
            <DayAgenda date={date} />
          </SectionColumns>
        </ScrollBody>
      )}
    </SecondaryScreen>
  );
}
