import type { EventIds, EventKey } from './events.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getRelativeDate, toCents } from './values.mts';

const DEPOSIT_PERCENT = 30;

/** Without `paidShare`, the invoice stays a draft. */
type Part = { dueDayOffset: number; paidShare?: number };

const SCHEDULES: [event: EventKey, deposit: Part, balance: Part][] = [
  ['gala', { dueDayOffset: -80, paidShare: 1 }, { dueDayOffset: -12, paidShare: 0.75 }],
  ['wedding', { dueDayOffset: -110, paidShare: 1 }, { dueDayOffset: 2, paidShare: 0.5 }],
  ['bookLaunch', { dueDayOffset: -40, paidShare: 1 }, { dueDayOffset: -4, paidShare: 1 }],
  ['summit', { dueDayOffset: 5, paidShare: 0 }, { dueDayOffset: 11 }],
];

export async function createInvoicesAndPayments(
  { owner }: Team,
  eventIds: EventIds,
): Promise<void> {
  for (const [eventKey, deposit, balance] of SCHEDULES) {
    const eventId = eventIds[eventKey];
    const { items: drafts } = await owner.call('POST', `/v1/events/${eventId}/invoices`, {
      instalments: [{ percent: DEPOSIT_PERCENT, dueOn: getRelativeDate(deposit.dueDayOffset) }],
      dueOn: getRelativeDate(balance.dueDayOffset),
    });
    for (const [index, { dueDayOffset, paidShare }] of [deposit, balance].entries()) {
      if (paidShare === undefined) continue;
      const invoice = await owner.call('POST', `/v1/invoices/${drafts[index].id}/issue`);
      if (paidShare === 0) continue;
      await owner.createRecord('payments', {
        eventId,
        invoiceId: invoice.id,
        amount: Math.round(invoice.total * paidShare),
        receivedOn: getRelativeDate(Math.min(dueDayOffset, -1)),
        note: 'Bank transfer',
      });
    }
  }
  await createRecords(owner, 'payments', [
    {
      eventId: eventIds.offsite,
      amount: toCents(3000),
      receivedOn: getRelativeDate(-30),
      note: 'Booking fee',
    },
    {
      eventId: eventIds.offsite,
      amount: toCents(-1500),
      receivedOn: getRelativeDate(-7),
      note: 'Half returned on cancelling',
    },
  ]);
}
