import { createValidRecord } from './valid-values.ts';

/** An event with two functions, a party of two, a guest without a party, and no invitations. */
export async function createGuestList(owner) {
  const { id: eventDayId, eventId } = await createValidRecord(owner, 'event-days');
  const createFunction = (title, startTime, endTime) =>
    owner.createRecord('functions', { eventDayId, title, startTime, endTime });
  const createGuest = (name, values = {}) =>
    owner.createRecord('guests', { eventId, name, ...values });
  const sendSelection = (action, guests, functions, options = {}) =>
    owner.send('POST', `/v1/events/${eventId}/${action}`, {
      guestIds: guests.map(({ id }) => id),
      functionIds: functions.map(({ id }) => id),
      ...options,
    });
  const party = await owner.createRecord('parties', { eventId, name: 'Rao family' });

  return {
    eventId,
    party,
    mehndi: await createFunction('Mehndi', '11:00', '14:00'),
    dinner: await createFunction('Dinner', '19:00', '23:00'),
    anil: await createGuest('Anil Rao', { partyId: party.id }),
    sunita: await createGuest('Sunita Rao', { partyId: party.id }),
    owen: await createGuest('Owen Ellis'),
    createFunction,
    createGuest,
    inviteGuests: (guests, functions, options?) =>
      sendSelection('invite', guests, functions, options),
    uninviteGuests: (guests, functions) => sendSelection('uninvite', guests, functions),
    /** Maps the title of each function that the guest is invited to, to the answer. */
    async getAnswers(guest) {
      const invitations = await owner.listRecords('invitations', { guestId: guest.id });
      const functions = await owner.listRecords('functions', { eventDayId });
      const getTitle = (functionId) => functions.find(({ id }) => id === functionId).title;
      return Object.fromEntries(invitations.map((row) => [getTitle(row.functionId), row.rsvp]));
    },
  };
}
