import type { ActivityType } from '@crm/domain/entities/activity';
import type { LeadStage } from '@crm/domain/entities/lead';
import type { ContactLinks } from './contacts.mts';
import type { Team } from './team.mts';
import { getRelativeDate, getRelativeInstant, toCents } from './values.mts';

type LeadRow = [
  title: string,
  stage: LeadStage,
  contactKey: keyof ContactLinks,
  dollars: number,
  source: string,
  eventDayOffset: number,
  followUpDayOffset?: number,
];

const LEADS = {
  wedding: ['Rao–Ellis wedding', 'won', 'meera', 98_000, 'Referral', 8],
  summit: ['Partner summit', 'won', 'kenji', 48_000, 'Website', 26],
  bookLaunch: ['Book launch', 'won', 'ruth', 5000, 'Referral', -3],
  productLaunch: ['Spring product launch', 'new', 'priya', 18_000, 'Website', 95, 0],
  gardenWedding: ['Garden wedding', 'new', 'lena', 32_500, 'Instagram', 160, 5],
  birthday: ['50th birthday', 'new', 'tomas', 6100, 'Referral', 26],
  alumniDinner: ['Alumni dinner', 'new', 'walter', 9400, 'Website', 70, -2],
  kickOff: ['Sales kick-off', 'contacted', 'dana', 41_000, 'Referral', 55, 7],
  auction: ['Charity auction', 'contacted', 'soren', 15_000, 'Instagram', 120, 0],
  lakesideWedding: ['Lakeside wedding', 'qualified', 'amara', 52_000, 'Wedding fair', 210, 4],
  retreat: ['Board retreat', 'qualified', 'grace', 12_000, 'Referral', 80, 12],
  awardsNight: ['Awards night', 'proposal', 'elodie', 28_000, 'Website', 64, 1],
  holidayParty: ['Holiday party', 'lost', 'dana', 11_000, 'Website', 40],
  tradeStand: ['Trade stand', 'lost', 'priya', 8500, 'Instagram', 9],
} satisfies Record<string, LeadRow>;

type LeadKey = keyof typeof LEADS;
export type LeadIds = Record<LeadKey, string>;

const LOST_REASONS: Partial<Record<LeadKey, string>> = {
  holidayParty: 'Over budget',
  tradeStand: 'Date taken',
};

const ACTIVITIES: [leadKey: LeadKey, type: ActivityType, dayOffset: number, body: string][] = [
  ['wedding', 'call', -150, 'Three days, about 600 guests. Both families fly in.'],
  ['wedding', 'meeting', -135, 'Walked Alder Lake Estate with Meera and her mother.'],
  ['summit', 'email', -45, 'Kenji confirmed two days and 240 partners.'],
  ['bookLaunch', 'call', -30, 'A reading, then drinks for 80.'],
  ['productLaunch', 'note', -1, 'Wants a venue with a loading dock.'],
  ['alumniDinner', 'note', -6, 'Used another agency last year. Price matters.'],
  ['kickOff', 'call', -3, '300 people, with breakout rooms. Dana decides this month.'],
  ['auction', 'email', -4, 'Sent photos of the last two galas.'],
  ['lakesideWedding', 'call', -14, 'Outdoor ceremony, with a tent in case of rain.'],
  ['lakesideWedding', 'meeting', -5, 'Budget agreed. Amara wants to see three venues.'],
  ['retreat', 'call', -8, 'Twelve directors, within two hours of the city.'],
  ['awardsNight', 'meeting', -10, 'Dinner for 180, a stage and a live band.'],
  ['awardsNight', 'email', -2, 'Sent the proposal. The committee meets this week.'],
  ['holidayParty', 'call', -12, 'Their budget was cut by half.'],
  ['tradeStand', 'email', -9, 'It falls on the Rao–Ellis weekend.'],
];

/** Owners are assigned round-robin. Each lead starts as New, so its timeline shows a move. */
export async function createLeads(
  { owner, members }: Team,
  contactLinks: ContactLinks,
): Promise<LeadIds> {
  const clients = [owner, ...members];
  const leadIds = {} as LeadIds;
  for (const [index, key] of (Object.keys(LEADS) as LeadKey[]).entries()) {
    const [title, stage, contactKey, dollars, source, eventDayOffset, followUpDayOffset]: LeadRow =
      LEADS[key];
    const client = clients[index % clients.length] ?? owner;
    const { id: leadId } = await client.createRecord('leads', {
      ...contactLinks[contactKey],
      title,
      source,
      value: toCents(dollars),
      eventDate: getRelativeDate(eventDayOffset),
      followUpAt: followUpDayOffset === undefined ? null : getRelativeInstant(followUpDayOffset),
    });
    for (const [leadKey, type, dayOffset, body] of ACTIVITIES) {
      if (leadKey !== key) continue;
      const at = getRelativeInstant(dayOffset);
      await client.createRecord('activities', { leadId, type, body, at });
    }
    await client.updateRecord('leads', leadId, { stage, lostReason: LOST_REASONS[key] });
    leadIds[key] = leadId;
  }
  return leadIds;
}
