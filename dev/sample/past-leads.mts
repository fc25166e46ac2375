import { importFile } from '../../server/test/support/import-files.ts';
import type { Team } from './team.mts';
import { getRelativeDate } from './values.mts';

type PastLeadRow = [
  title: string,
  contactName: string,
  dollars: number,
  source: string,
  closedDayOffset: number,
  lostReason?: string,
];

const SALES_CYCLE_DAYS = 24;
const CSV_HEADER = 'Title,Contact,Value,Source,Stage,Lost reason,Owner,Created,Closed';

const PAST_LEADS: PastLeadRow[] = [
  ['Vineyard wedding', 'Clara Duval', 44_000, 'Wedding fair', -1],
  ['Bar mitzvah', 'Noam Adler', 16_500, 'Referral', -2, 'Date taken'],
  ['Gallery opening', 'Ines Costa', 7200, 'Instagram', -3],
  ['Rooftop engagement', 'Maya Singh', 9800, 'Instagram', -4, 'Over budget'],
  ['Dealer conference', 'Paul Hartmann', 61_000, 'Website', -5, 'Chose someone else'],
  ['Barn wedding', 'Erin Walsh', 27_000, 'Wedding fair', -6, 'Over budget'],
  ['Retirement dinner', 'Victor Hale', 8400, 'Referral', -19],
  ['Sweet sixteen', 'Rosa Medina', 6500, 'Instagram', -33, 'No reply'],
  ['Museum benefit', 'Helen Cho', 38_000, 'Referral', -58],
  ['Press day', 'Omar Aziz', 13_000, 'Website', -84, 'Over budget'],
  ['Harbor wedding', 'Freya Olsen', 56_000, 'Website', -121],
  ['Class reunion', 'Dev Patel', 7000, 'Website', -166, 'No reply'],
];

/** Only an import can backdate `createdAt` and `closedAt`, which the reports group by. */
export async function importPastLeads({ owner, members }: Team): Promise<void> {
  const clients = [...members, owner];
  const csvLines = PAST_LEADS.map(
    ([title, contactName, dollars, source, closedDayOffset, lostReason], index) =>
      [
        title,
        contactName,
        dollars,
        source,
        lostReason ? 'Lost' : 'Won',
        lostReason,
        clients[index % clients.length]?.member.displayName,
        getRelativeDate(closedDayOffset - SALES_CYCLE_DAYS),
        getRelativeDate(closedDayOffset),
      ].join(','),
  );
  await importFile(owner, 'leads', [CSV_HEADER, ...csvLines]);
}
