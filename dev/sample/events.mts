import type { ContactLinks } from './contacts.mts';
import type { LeadIds } from './leads.mts';
import { createKeyedRecords } from './records.mts';
import type { Team } from './team.mts';
import { toCents } from './values.mts';

export type EventKey = 'wedding' | 'summit' | 'bookLaunch' | 'anniversary' | 'gala' | 'offsite';
export type EventIds = Record<EventKey, string>;

export async function createEvents(
  { owner, members: [jon, marta] }: Team,
  leadIds: LeadIds,
  contactLinks: ContactLinks,
): Promise<EventIds> {
  const wedding = await owner.call('POST', `/v1/leads/${leadIds.wedding}/convert`, {
    status: 'confirmed',
    budget: toCents(155_000),
  });
  const summit = await jon.call('POST', `/v1/leads/${leadIds.summit}/convert`, {
    budget: toCents(55_000),
  });
  const bookLaunch = await marta.call('POST', `/v1/leads/${leadIds.bookLaunch}/convert`, {
    status: 'completed',
  });
  const otherEventIds = await createKeyedRecords(owner, 'events', {
    anniversary: {
      name: 'Lin golden anniversary',
      status: 'confirmed',
      clientContactId: contactLinks.xiaoyu.contactId,
      budget: toCents(9000),
      ownerId: marta.member.id,
    },
    gala: {
      name: 'River Trust gala',
      status: 'completed',
      clientContactId: contactLinks.soren.contactId,
      clientCompanyId: contactLinks.soren.companyId,
      budget: toCents(36_000),
    },
    offsite: {
      name: 'Kestrel team offsite',
      status: 'cancelled',
      clientContactId: contactLinks.grace.contactId,
      clientCompanyId: contactLinks.grace.companyId,
      ownerId: jon.member.id,
    },
  });
  return { wedding: wedding.id, summit: summit.id, bookLaunch: bookLaunch.id, ...otherEventIds };
}
