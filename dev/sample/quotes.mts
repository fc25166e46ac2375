import type { DocumentLine } from '@crm/domain/entities/billing-document';
import { applyDiscount } from '@crm/domain/rules/discount';
import type { Catalog } from './catalog.mts';
import type { EventIds } from './events.mts';
import type { LeadIds } from './leads.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getRelativeDate } from './values.mts';

const TAX_RATE = 8.875;

const BUSINESS_DETAILS = {
  businessName: 'Juniper Events LLC',
  address: '48 Orchard Lane, Studio 3\nBrooklyn, NY 11201',
  taxNumber: '00-1234567',
  defaultTaxRate: TAX_RATE,
  paymentInstructions:
    'By bank transfer to account 000123456789, quoting the invoice number, or by card at https://pay.example.com/juniper',
  defaultTerms:
    'A deposit of 30% confirms your date, and the rest is due 14 days before the event. Final guest numbers are due 10 days before.',
};

type Quantities = [service: keyof Catalog['serviceIds'], qty: number][];

export async function createQuotes(
  { owner }: Team,
  leadIds: LeadIds,
  eventIds: EventIds,
  { serviceIds }: Catalog,
): Promise<void> {
  function buildLines(quantities: Quantities): Promise<DocumentLine[]> {
    return Promise.all(
      quantities.map(async ([serviceKey, qty]) => {
        const { id, name, unitPrice } = await owner.getRecord('services', serviceIds[serviceKey]);
        return { description: name, qty, price: unitPrice, taxRate: TAX_RATE, serviceId: id };
      }),
    );
  }

  await owner.call('PATCH', '/v1/workspace', BUSINESS_DETAILS);
  const awardsLines = await buildLines([
    ['planning', 1],
    ['dinner', 180],
    ['stage', 1],
    ['music', 1],
  ]);
  const issuedIds = await createRecords(owner, 'quotes', [
    {
      leadId: leadIds.awardsNight,
      lines: applyDiscount(awardsLines, { kind: 'percent', value: 5 }),
      validUntil: getRelativeDate(21),
    },
    {
      eventId: eventIds.summit,
      title: 'Photography at the partner summit',
      lines: await buildLines([['photography', 8]]),
      validUntil: getRelativeDate(10),
    },
  ]);
  for (const id of issuedIds) await owner.call('POST', `/v1/quotes/${id}/issue`);

  const draftLines = await buildLines([
    ['planning', 1],
    ['dinner', 220],
    ['flowers', 4],
  ]);
  await createRecords(owner, 'quotes', [{ leadId: leadIds.lakesideWedding, lines: draftLines }]);
}
