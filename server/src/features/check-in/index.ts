import type { Feature } from '../feature.ts';
import { checkInRoutes } from './check-in-routes.ts';
import { walkInRoute } from './walk-in-route.ts';

export const checkInFeature: Feature = { routes: [...checkInRoutes, walkInRoute] };
