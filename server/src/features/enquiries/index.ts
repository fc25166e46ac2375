import type { Feature } from '../feature.ts';
import { enquiryRoutes } from './routes.ts';

export const enquiriesFeature: Feature = { routes: enquiryRoutes };
