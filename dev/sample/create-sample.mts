import { createAllocations } from './allocations.mts';
import { createAppointments } from './appointments.mts';
import { type Catalog, createCatalog } from './catalog.mts';
import { createChecklists } from './checklists.mts';
import { createContacts } from './contacts.mts';
import { createCues, createTemplate } from './cues.mts';
import { createEnquiry } from './enquiries.mts';
import { createEvents, type EventIds } from './events.mts';
import { createFinances } from './finances.mts';
import { createGuests } from './guests.mts';
import { tieDinnerToHeadCount } from './invitations.mts';
import { createLeads, type LeadIds } from './leads.mts';
import { importPastLeads } from './past-leads.mts';
import { createInvoicesAndPayments } from './payments.mts';
import { createQuotes } from './quotes.mts';
import { createSchedules } from './schedules.mts';
import { createSeating } from './seating.mts';
import { createTasks } from './tasks.mts';
import { createTeam, type Team } from './team.mts';

export interface Sample extends Team, Catalog {
  leadIds: LeadIds;
  eventIds: EventIds;
}

/** Creates a new workspace through the API at `serverUrl`, and returns its signed-in clients. */
export async function createSample(serverUrl: string): Promise<Sample> {
  const team = await createTeam(serverUrl);
  const catalog = await createCatalog(team);
  const contactLinks = await createContacts(team);
  await importPastLeads(team);
  const leadIds = await createLeads(team, contactLinks);
  const eventIds = await createEvents(team, leadIds, contactLinks);
  await createEnquiry(team);
  await createSchedules(team, eventIds);
  await createGuests(team, eventIds);
  await createSeating(team, eventIds);
  await createChecklists(team, eventIds);
  await createQuotes(team, leadIds, eventIds, catalog);
  await createFinances(team, eventIds, catalog);
  await tieDinnerToHeadCount(team.owner, eventIds.wedding);
  await createAllocations(team, eventIds, catalog);
  await createTasks(team, eventIds, leadIds);
  await createAppointments(team, eventIds, leadIds, contactLinks);
  await createInvoicesAndPayments(team, eventIds);
  await createCues(team, catalog);
  await createTemplate(team, eventIds);
  return { ...team, ...catalog, leadIds, eventIds };
}
