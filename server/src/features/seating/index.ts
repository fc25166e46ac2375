import type { Feature } from '../feature.ts';
import { attendanceRoute } from './attendance-route.ts';
import { guestListRoute } from './guest-list-route.ts';
import { assertCapacitiesSufficient, assertSeatsValid } from './seat-guards.ts';
import { seatRoute } from './seat-route.ts';

export const seatingFeature: Feature = {
  routes: [seatRoute, guestListRoute, attendanceRoute],
  hooks: {
    invitations: { guard: assertSeatsValid },
    tables: { guard: assertCapacitiesSufficient },
  },
};
