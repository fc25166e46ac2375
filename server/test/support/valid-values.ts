import { uploadFile } from './attachments.ts';

/** For each writable entity: creates the records that it needs and returns minimal valid values. */
const BUILDER_BY_ENTITY = {
  companies: () => ({ name: 'Northwind Labs' }),
  contacts: () => ({ firstName: 'Meera' }),
  leads: () => ({ title: 'Garden wedding' }),
  activities: async (createId) => ({ leadId: await createId('leads'), body: 'Called back' }),
  events: () => ({ name: 'Partner summit' }),
  'event-days': async (createId) => ({ eventId: await createId('events'), date: '2031-05-01' }),
  functions: async (createId) => ({
    eventDayId: await createId('event-days'),
    title: 'Dinner',
    startTime: '18:00',
    endTime: '22:00',
  }),
  cues: async (createId) => ({
    functionId: await createId('functions'),
    title: 'Speeches',
    startTime: '20:00',
  }),
  templates: () => ({ name: 'Gala', plan: { checklist: ['Book venue'] } }),
  'checklist-items': async (createId) => ({
    eventId: await createId('events'),
    text: 'Book venue',
  }),
  guests: async (createId) => ({ eventId: await createId('events'), name: 'Anil Rao' }),
  parties: async (createId) => ({ eventId: await createId('events'), name: 'Rao family' }),
  async invitations(_createId, owner) {
    const { id: functionId, eventDayId } = await createValidRecord(owner, 'functions');
    const { eventId } = await owner.getRecord('event-days', eventDayId);
    const guest = await owner.createRecord('guests', { eventId, name: 'Anil Rao' });
    return { guestId: guest.id, functionId };
  },
  tables: async (createId) => ({
    functionId: await createId('functions'),
    name: 'Table 1',
    capacity: 8,
  }),
  vendors: () => ({ name: 'Olive Kitchen', category: 'Catering' }),
  services: () => ({ name: 'Dinner menu', unitPrice: 8450, unit: 'guest' }),
  'event-services': async (createId) => ({
    eventId: await createId('events'),
    name: 'Lighting',
    qty: 1,
    price: 100,
  }),
  'inventory-items': () => ({ name: 'Arch', qtyOnHand: 10 }),
  'inventory-allocations': async (createId) => ({
    itemId: await createId('inventory-items'),
    eventId: await createId('events'),
    qty: 1,
  }),
  expenses: async (createId) => ({
    eventId: await createId('events'),
    description: 'Flowers',
    amount: 100,
  }),
  quotes: async (createId) => ({
    leadId: await createId('leads'),
    lines: [{ description: 'Planning', qty: 1, price: 100 }],
  }),
  invoices: async (createId) => ({
    eventId: await createId('events'),
    lines: [{ description: 'Deposit', qty: 1, price: 100 }],
    dueOn: '2031-05-01',
  }),
  payments: async (createId) => ({ eventId: await createId('events'), amount: 100 }),
  tasks: async (createId) => ({
    title: 'Send quote',
    parentType: 'lead',
    parentId: await createId('leads'),
  }),
  appointments: () => ({
    title: 'Menu tasting',
    startAt: '2031-05-01T14:00:00Z',
    endAt: '2031-05-01T15:00:00Z',
  }),
  attachments: async (createId, owner) =>
    uploadFile(owner, { parentType: 'lead', parentId: await createId('leads') }),
};

export function buildValidValues(owner, entityName) {
  const createId = async (name) => (await createValidRecord(owner, name)).id;
  return BUILDER_BY_ENTITY[entityName](createId, owner);
}

export async function createValidRecord(owner, entityName) {
  return owner.createRecord(entityName, await buildValidValues(owner, entityName));
}
