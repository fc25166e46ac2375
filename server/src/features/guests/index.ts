import type { Feature } from '../feature.ts';
import { assertGuestPhonesUnique } from './phone-guard.ts';

export const guestsFeature: Feature = { hooks: { guests: { guard: assertGuestPhonesUnique } } };
