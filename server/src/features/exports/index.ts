import type { Feature } from '../feature.ts';
import { receiptsArchiveRoutes } from './archives/receipts-archive.ts';
import { workspaceArchiveRoutes } from './archives/workspace-archive.ts';
import { entityExportRoutes } from './entity-routes.ts';
import { reportExportRoute } from './report/report-route.ts';

export const exportsFeature: Feature = {
  routes: [
    ...entityExportRoutes,
    reportExportRoute,
    ...receiptsArchiveRoutes,
    ...workspaceArchiveRoutes,
  ],
};
