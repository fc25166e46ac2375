import type { ImportField } from '@crm/domain/api/imports';
import { isClosedStage, type LeadStage } from '@crm/domain/entities/lead';
import type { Importer } from '../importer.ts';
import { indexChoices } from '../match-key.ts';
import type { RowReader } from '../values/row-reader.ts';
import { PERSON_ALIASES, readPerson } from './person-columns.ts';
import { type LeadValues, planLeads } from './plan-leads.ts';

type LeadRow = RowReader<ImportField<'leads'>>;

const STAGE_CHOICES = indexChoices<LeadStage>({
  new: 'open, new lead, lead, lead in, inquiry, enquiry, prospect, prospecting',
  contacted: 'contact made, appointment scheduled, follow up, follow-up, meeting, consultation',
  qualified: 'qualified to buy, qualification, presentation scheduled, demo scheduled',
  proposal: `proposal made, proposal sent, quote sent, quoted, decision maker bought-in,
    contract sent, negotiation, negotiations started`,
  won: 'closed won, closed-won, closedwon, booked, signed',
  lost: 'closed lost, closed-lost, closedlost, declined',
});

/** In an address book, the column "Title" holds these. */
const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof)\.?$/i;

/** Some products keep Won and Lost in a status column, beside the last open stage. */
function readStage(row: LeadRow): LeadStage {
  const status = row.readChoice('status', STAGE_CHOICES);
  if (status !== null && isClosedStage(status)) return status;
  return row.readChoice('stage', STAGE_CHOICES) ?? status ?? 'new';
}

function readCurrency(row: LeadRow): string {
  const { currency: defaultCurrency } = row.context.workspace;
  const currencies = row.listCurrencies('value') ?? [];
  if (!currencies[0] || currencies.includes(defaultCurrency)) return defaultCurrency;
  if (currencies.length > 1) {
    row.warnings.push(
      `The value was read as ${currencies[0]}. If it is not, put its code in a Currency column.`,
    );
  }
  return currencies[0];
}

/** Each date defaults to the other, so that an old lead does not count in this month. */
function readHistory(
  row: LeadRow,
  stage: LeadStage,
): { createdAt: string; closedAt: string | null } {
  const { now } = row.context;
  const createdAt = row.readInstant('createdAt');
  if (!isClosedStage(stage)) return { createdAt: createdAt ?? now, closedAt: null };
  const closedAt = row.readInstant('closedAt') ?? createdAt;
  if (closedAt === null) {
    if (stage === 'won')
      row.warnings.push('This lead has no closed date, so it counts as won today.');
    return { createdAt: now, closedAt: now };
  }
  return { createdAt: createdAt ?? (closedAt < now ? closedAt : now), closedAt };
}

export const leadImporter: Importer<ImportField<'leads'>, LeadValues> = {
  aliases: {
    ...PERSON_ALIASES,
    title: `deal name, deal title, lead title, lead name, opportunity name, project name, event name,
      deal, lead, opportunity, project, event, name`,
    name: 'contact name, contact person, client name, client, customer name, customer, full name',
    stage: 'deal stage, lead stage, pipeline stage, project stage',
    status: 'deal status, lead status',
    value: 'amount, deal value, lead value, estimated value, project value, budget, total, price',
    currency: 'currency of value, currency code, deal currency',
    source: 'lead source, original source, referred by',
    eventDate: 'expected event date, wedding date, project date, date of event, date',
    guestCount: 'expected guests, expected guest count, number of guests, no of guests, pax',
    followUpAt: 'follow-up date, next follow-up, next activity date',
    lostReason: 'closed lost reason, reason lost, loss reason, reason',
    owner: 'deal owner, lead owner, assigned to',
    createdAt: `created on, created date, create date, date created, deal created, date added, added,
      inquiry date, enquiry date`,
    closedAt:
      'closed on, closed date, close date, date closed, deal closed on, won time, lost time',
    notes: 'note, comments, description',
  },
  repeatableFields: ['phone', 'email', 'closedAt'],

  readRow(row) {
    const person = readPerson(row);
    const statedTitle = row.readText('title');
    const title =
      statedTitle === null || HONORIFIC.test(statedTitle)
        ? (person.name ?? statedTitle)
        : statedTitle;
    if (title === null) return [];
    const stage = readStage(row);
    const currency = readCurrency(row);
    const lead = {
      title,
      stage,
      value: row.readAmount('value', currency) ?? 0,
      currency,
      source: row.readText('source'),
      eventDate: row.readDate('eventDate'),
      guestCount: row.readCount('guestCount'),
      followUpAt: row.readInstant('followUpAt'),
      lostReason: stage === 'lost' ? (row.readText('lostReason') ?? 'Not recorded') : null,
      ...readHistory(row, stage),
    };
    return [{ lead, person, owner: row.readText('owner'), notes: row.readNotes('notes') }];
  },

  planRows: planLeads,
};
