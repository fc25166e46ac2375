import { conference } from './conference.ts';
import { multiDayWedding } from './multi-day-wedding.ts';
import { party } from './party.ts';
import type { Starter } from './starter.ts';
import { wedding } from './wedding.ts';

export const STARTERS: readonly Starter[] = [wedding, multiDayWedding, conference, party];
