import type { Feature } from '../feature.ts';
import { reportRoute } from './report-route.ts';

export const reportsFeature: Feature = { routes: [reportRoute] };
