import type { Feature } from '../feature.ts';
import { attachBlobs, releaseBlobs } from './blob-hooks.ts';
import { downloadRoutes } from './download-routes.ts';
import { runSweepJob } from './sweep-job.ts';
import { uploadRoute } from './upload-route.ts';
import { uploadUrlRoute } from './upload-url-route.ts';

export const attachmentsFeature: Feature = {
  routes: [uploadUrlRoute, uploadRoute, ...downloadRoutes],
  hooks: { attachments: { afterSave: attachBlobs, afterDelete: releaseBlobs } },
  runJob: runSweepJob,
};
