import type { Feature } from '../feature.ts';
import { createAssignmentGuards } from './assignment-guards.ts';
import { memberRoutes } from './routes.ts';

export const membersFeature: Feature = { routes: memberRoutes, hooks: createAssignmentGuards() };
