import type { Feature } from '../feature.ts';
import { runMailJob } from './mail-job.ts';

export const mailFeature: Feature = { runJob: runMailJob };
