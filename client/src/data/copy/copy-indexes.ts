import type { EntityName, RecordOf } from '@crm/domain/schema/registry';

/** Indexes for the screens' queries. References and search text are indexed without being listed. */
export const COPY_INDEXES: { [Name in EntityName]?: (keyof RecordOf<Name>)[][] } = {
  leads: [
    ['stage', 'updatedAt'],
    ['stage', 'currency', 'value'],
    ['stage', 'followUpAt'],
    ['createdAt', 'stage'],
    ['closedAt', 'stage', 'ownerId', 'source', 'lostReason'],
  ],
  contacts: [['phone', 'email']],
  events: [['firstDay']],
  'event-days': [['date']],
  'event-services': [
    ['eventId', 'taxRate', 'total'],
    ['eventId', 'vendorId', 'vendorDueOn', 'vendorCost'],
  ],
  expenses: [
    ['eventId', 'vendorId', 'amount'],
    ['eventId', 'paidAt', 'amount'],
  ],
  invoices: [['eventId', 'status', 'total']],
  payments: [['eventId', 'receivedOn', 'amount']],
  // Covers the guest list's counts and facets.
  guests: [
    [
      'eventId',
      'rsvp',
      'meal',
      'tags',
      'partyId',
      'dietaryNeeds',
      'room',
      'arrivalDate',
      'arrivalTime',
    ],
  ],
  invitations: [
    ['guestId', 'functionId', 'rsvp'],
    ['functionId', 'rsvp', 'guestId'],
  ],
  tasks: [
    ['status', 'dueAt', 'createdAt'],
    ['status', 'completedAt'],
    ['assigneeId', 'status', 'dueAt', 'createdAt'],
    ['parentId', 'status', 'dueAt', 'createdAt'],
    ['parentId', 'status', 'completedAt'],
  ],
  appointments: [
    ['endAt', 'startAt'],
    ['assigneeId', 'startAt', 'endAt'],
  ],
};
