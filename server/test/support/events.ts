/** Returns the event as it is once it has a day on each of `dates`. */
export async function createEventWithDays(member, values, dates) {
  const { id } = await member.createRecord('events', values);
  return member.call('PUT', `/v1/events/${id}/days`, { dates });
}
