import type { Feature } from '../feature.ts';
import { rescaleCatalog } from './rescale-catalog.ts';
import { workspaceRoutes } from './routes.ts';

export const workspaceFeature: Feature = {
  routes: workspaceRoutes,
  hooks: { workspaces: { afterSave: rescaleCatalog } },
};
