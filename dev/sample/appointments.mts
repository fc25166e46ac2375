import type { ContactLinks } from './contacts.mts';
import type { EventIds } from './events.mts';
import type { LeadIds } from './leads.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getRelativeInstant } from './values.mts';

function getTimeRange(
  dayOffset: number,
  startTime: string,
  endTime: string,
): { startAt: string; endAt: string } {
  return {
    startAt: getRelativeInstant(dayOffset, startTime),
    endAt: getRelativeInstant(dayOffset, endTime),
  };
}

export async function createAppointments(
  { owner, members: [jon, marta] }: Team,
  eventIds: EventIds,
  leadIds: LeadIds,
  contactLinks: ContactLinks,
): Promise<void> {
  await createRecords(owner, 'appointments', [
    {
      ...getTimeRange(0, '14:00', '15:00'),
      title: 'Menu tasting',
      location: 'Olive Kitchen',
      eventId: eventIds.wedding,
      contactId: contactLinks.meera.contactId,
      reminderMinutes: 30,
    },
    {
      ...getTimeRange(4, '10:00', '12:30'),
      title: 'Venue tour',
      location: 'Alder Lake Estate',
      leadId: leadIds.lakesideWedding,
      contactId: contactLinks.amara.contactId,
    },
  ]);
  await createRecords(jon, 'appointments', [
    {
      ...getTimeRange(2, '09:30', '11:00'),
      title: 'Technical walk-through',
      location: 'The Foundry Hall',
      eventId: eventIds.summit,
    },
  ]);
  await createRecords(marta, 'appointments', [
    {
      ...getTimeRange(1, '11:00', '11:45'),
      title: 'Proposal review',
      leadId: leadIds.awardsNight,
      contactId: contactLinks.elodie.contactId,
    },
  ]);
}
