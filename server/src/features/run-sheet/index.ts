import type { Feature } from '../feature.ts';
import { fillStartsNextDay } from './cue-defaults.ts';
import { packingListRoute } from './packing-list.ts';
import { runSheetRoutes } from './routes.ts';

export const runSheetFeature: Feature = {
  routes: [...runSheetRoutes, packingListRoute],
  hooks: { cues: { fillDefaults: fillStartsNextDay } },
};
