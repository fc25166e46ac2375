import type { RecordOf } from '@crm/domain/schema/registry';
import type { ApiClient } from '../../server/test/support/api-client.ts';
import { getRelativeDate } from './values.mts';

export const MEAL_CHOICES = ['Vegetarian', 'Fish', 'Chicken', 'Vegan'];

async function listFunctions(owner: ApiClient, eventId: string): Promise<RecordOf<'functions'>[]> {
  const days: RecordOf<'event-days'>[] = await owner.listRecords('event-days', { eventId });
  const allFunctions: RecordOf<'functions'>[] = await owner.listRecords('functions');
  return allFunctions.filter(({ eventDayId }) => days.some(({ id }) => id === eventDayId));
}

/** Invites as many of `guestIds` to each function as it plans for. */
export async function createInvitations(
  owner: ApiClient,
  eventId: string,
  guestIds: string[],
): Promise<void> {
  await owner.updateRecord('events', eventId, {
    rsvpDeadline: getRelativeDate(3),
    mealChoices: MEAL_CHOICES,
  });
  for (const { id, guestCount } of await listFunctions(owner, eventId)) {
    await owner.call('POST', `/v1/events/${eventId}/invite`, {
      guestIds: guestIds.slice(0, guestCount),
      functionIds: [id],
      uninviteOthers: true,
    });
  }
}

export async function tieDinnerToHeadCount(owner: ApiClient, eventId: string): Promise<void> {
  const functions = await listFunctions(owner, eventId);
  const dinner = functions.find(({ title }) => title === 'Dinner');
  const lines: RecordOf<'event-services'>[] = await owner.listRecords('event-services', {
    eventId,
  });
  for (const { id } of lines.filter(({ qty }) => qty === dinner?.guestCount)) {
    await owner.updateRecord('event-services', id, { headCountFunctionId: dinner?.id });
  }
}
