import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import type { Feature } from '../feature.ts';
import { definePeriodicJob } from '../periodic-job.ts';
import { deleteOrphanedFiles } from './delete-workspace.ts';
import { rescaleCatalog } from './rescale-catalog.ts';
import { workspaceRoutes } from './routes.ts';

export const workspaceFeature: Feature = {
  routes: workspaceRoutes,
  hooks: { workspaces: { afterSave: rescaleCatalog } },
  runJob: definePeriodicJob(MILLISECONDS_PER_HOUR, deleteOrphanedFiles),
};
