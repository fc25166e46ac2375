import type { Feature } from '../feature.ts';
import { moveEventRoute } from './move-event.ts';

export const postponingFeature: Feature = { routes: [moveEventRoute] };
