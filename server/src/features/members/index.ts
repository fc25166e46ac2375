import type { Feature } from '../feature.ts';
import { createAssignmentGuards } from './assignment-guards.ts';
import { memberRoutes } from './routes.ts';
import { mailAssignedTasks } from './task-assignment-mail.ts';

const guards = createAssignmentGuards();

export const membersFeature: Feature = {
  routes: memberRoutes,
  hooks: { ...guards, tasks: { ...guards.tasks, beforeCommit: mailAssignedTasks } },
};
