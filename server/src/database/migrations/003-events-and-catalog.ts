import type { Kysely } from 'kysely';
import { createEntityTable, createWorkspaceIndex } from '../migration-steps.ts';

async function createEventTables(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'events',
    {
      name: 'text',
      status: 'text',
      clientContactId: 'text?',
      clientCompanyId: 'text?',
      budget: 'bigint',
      currency: 'text',
      timeZone: 'text',
      ownerId: 'text',
      rsvpDeadline: 'text?',
      mealChoices: 'text',
      invitesEveryone: 'boolean',
      leadId: 'text?',
      firstDay: 'text?',
      lastDay: 'text?',
    },
    ['status', 'leadId', 'clientContactId', 'clientCompanyId', 'ownerId'],
  );
  await createWorkspaceIndex(db, 'events', ['firstDay']);
  await createEntityTable(db, 'event-days', { eventId: 'text', date: 'text' }, ['eventId', 'date']);
  await createEntityTable(
    db,
    'functions',
    {
      eventDayId: 'text',
      title: 'text',
      startTime: 'text',
      endTime: 'text',
      endsNextDay: 'boolean',
      venue: 'text?',
      guestCount: 'bigint',
    },
    ['eventDayId'],
  );
  await createEntityTable(
    db,
    'checklist-items',
    { eventId: 'text', text: 'text', done: 'boolean', order: 'bigint' },
    ['eventId'],
  );
  await createEntityTable(
    db,
    'guests',
    {
      eventId: 'text',
      name: 'text',
      phone: 'text?',
      email: 'text?',
      rsvp: 'text',
      rsvpSentAt: 'text?',
      partyId: 'text?',
      plusOneOfId: 'text?',
      tags: 'text',
      meal: 'text?',
      dietaryNeeds: 'text?',
      notes: 'text?',
      room: 'text?',
      arrivalDate: 'text?',
      arrivalTime: 'text?',
    },
    ['eventId', 'partyId', 'plusOneOfId'],
  );
  await createWorkspaceIndex(db, 'guests', ['eventId', 'phone']);
  await createEntityTable(
    db,
    'event-services',
    {
      eventId: 'text',
      serviceId: 'text?',
      vendorId: 'text?',
      vendorCost: 'bigint?',
      vendorDueOn: 'text?',
      name: 'text',
      qty: 'double precision',
      headCountFunctionId: 'text?',
      price: 'bigint',
      taxRate: 'double precision',
      total: 'bigint',
      quoteSeriesId: 'text?',
    },
    ['eventId', 'serviceId', 'vendorId', 'headCountFunctionId'],
  );
  await createEntityTable(
    db,
    'expenses',
    {
      eventId: 'text',
      description: 'text',
      amount: 'bigint',
      paidAt: 'text',
      vendorId: 'text?',
      originalAmount: 'bigint?',
      originalCurrency: 'text?',
    },
    ['eventId', 'vendorId'],
  );
  // These two end in the amounts, so that balances are summed from the index alone.
  await createWorkspaceIndex(db, 'event-services', [
    'eventId',
    'vendorId',
    'vendorDueOn',
    'vendorCost',
    'taxRate',
    'total',
  ]);
  await createWorkspaceIndex(db, 'expenses', ['eventId', 'vendorId', 'amount']);
  await createWorkspaceIndex(db, 'expenses', ['paidAt']);
}

async function createCatalogTables(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'vendors', {
    name: 'text',
    category: 'text',
    phone: 'text?',
    email: 'text?',
  });
  await createEntityTable(db, 'services', { name: 'text', unitPrice: 'bigint', unit: 'text' });
  await createEntityTable(db, 'inventory-items', { name: 'text', qtyOnHand: 'bigint' });
  await createEntityTable(
    db,
    'inventory-allocations',
    { itemId: 'text', eventId: 'text', qty: 'bigint' },
    ['itemId', 'eventId'],
  );
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEventTables(db);
  await createCatalogTables(db);
}
