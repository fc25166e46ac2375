import type { Catalog } from './catalog.mts';
import type { EventIds, EventKey } from './events.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getRelativeDate, toCents } from './values.mts';

type VendorKey = keyof Catalog['vendorIds'];
type ServiceKey = keyof Catalog['serviceIds'];

const SERVICE_LINES: [
  event: EventKey,
  service: ServiceKey,
  qty: number,
  vendor?: VendorKey,
  costDollars?: number,
  dueDayOffset?: number,
][] = [
  ['wedding', 'planning', 1],
  ['wedding', 'coordination', 3],
  ['wedding', 'dinner', 600, 'caterer', 38_000, 5],
  ['wedding', 'flowers', 7, 'florist', 8700, -12],
  ['wedding', 'photography', 24, 'photographer', 4800, 20],
  ['wedding', 'music', 2, 'band', 3600, -1],
  ['wedding', 'stage', 2, 'technician', 3400, 9],
  ['summit', 'planning', 1],
  ['summit', 'dinner', 240, 'caterer', 15_000, -6],
  ['summit', 'reception', 240, 'caterer', 4200, 18],
  ['summit', 'stage', 2, 'technician', 3200, -2],
  ['bookLaunch', 'coordination', 1],
  ['bookLaunch', 'reception', 80, 'baker', 1200, -3],
  ['anniversary', 'coordination', 1],
  ['anniversary', 'dinner', 60, 'caterer', 3800, 30],
  ['gala', 'planning', 1],
  ['gala', 'dinner', 200, 'caterer', 11_800, -32],
  ['gala', 'music', 1, 'band', 1800, -34],
];

const EXPENSES: [
  event: EventKey,
  description: string,
  dollars: number,
  dayOffset: number,
  vendor: VendorKey,
][] = [
  ['wedding', 'Venue deposit', 22_000, -120, 'estate'],
  ['wedding', 'Catering, first payment', 28_500, -30, 'caterer'],
  ['wedding', 'Flowers and mandap', 8700, -12, 'florist'],
  ['wedding', 'Photography retainer', 3600, -60, 'photographer'],
  ['summit', 'Hall hire', 14_500, -20, 'hall'],
  ['summit', 'Catering deposit', 15_000, -6, 'caterer'],
  ['summit', 'Stage and rigging', 3200, -2, 'technician'],
  ['bookLaunch', 'Canapés', 1200, -3, 'baker'],
  ['anniversary', 'Lunch deposit', 2400, -9, 'caterer'],
  ['gala', 'Hall hire', 7500, -70, 'hall'],
  ['gala', 'Dinner', 11_800, -32, 'caterer'],
  ['gala', 'Band', 1800, -34, 'band'],
  ['offsite', 'Deposit, not refunded', 750, -25, 'estate'],
];

export async function createFinances(
  { owner }: Team,
  eventIds: EventIds,
  { serviceIds, vendorIds }: Catalog,
): Promise<void> {
  const lines = SERVICE_LINES.map(
    ([eventKey, serviceKey, qty, vendorKey, costDollars, dueDayOffset]) => ({
      eventId: eventIds[eventKey],
      serviceId: serviceIds[serviceKey],
      vendorId: vendorKey && vendorIds[vendorKey],
      vendorCost: costDollars && toCents(costDollars),
      vendorDueOn: dueDayOffset === undefined ? null : getRelativeDate(dueDayOffset),
      qty,
    }),
  );
  const expenses = EXPENSES.map(([eventKey, description, dollars, dayOffset, vendorKey]) => ({
    eventId: eventIds[eventKey],
    vendorId: vendorIds[vendorKey],
    description,
    amount: toCents(dollars),
    paidAt: getRelativeDate(dayOffset),
  }));
  await createRecords(owner, 'event-services', lines);
  await createRecords(owner, 'expenses', expenses);
}
