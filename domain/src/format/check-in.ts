/** Gives "at 18:42 by Asha Kapoor". `time` is already formatted. */
export function formatCheckIn(time: string, memberName: string | null | undefined): string {
  return memberName ? `at ${time} by ${memberName}` : `at ${time}`;
}

/** `arrival` comes from `formatCheckIn`. */
export function describeSecondArrival(guestName: string, arrival: string): string {
  return `${guestName} was already checked in ${arrival}.`;
}
