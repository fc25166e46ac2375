import type { Feature } from '../feature.ts';
import { createAssignmentGuards } from './assignment-guards.ts';
import { reopenHooks } from './reopened-work.ts';
import { memberRoutes } from './routes.ts';
import { mailAssignedTasks } from './task-assignment-mail.ts';

const guards = createAssignmentGuards();

export const membersFeature: Feature = {
  routes: memberRoutes,
  hooks: {
    ...guards,
    leads: { ...guards.leads, ...reopenHooks.leads },
    events: { ...guards.events, ...reopenHooks.events },
    tasks: { ...guards.tasks, ...reopenHooks.tasks, beforeCommit: mailAssignedTasks },
    appointments: { ...guards.appointments, ...reopenHooks.appointments },
  },
};
