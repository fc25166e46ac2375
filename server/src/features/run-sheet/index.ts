import type { Feature } from '../feature.ts';
import { fillStartsNextDay } from './cue-defaults.ts';

export const runSheetFeature: Feature = { hooks: { cues: { fillDefaults: fillStartsNextDay } } };
