import type { Feature } from '../feature.ts';
import { convertLeadRoute } from './convert-lead.ts';
import { assertConvertedLeadsStayWon, recordStageChanges } from './stage-rules.ts';

export const leadsFeature: Feature = {
  routes: [convertLeadRoute],
  hooks: { leads: { afterSave: recordStageChanges, guard: assertConvertedLeadsStayWon } },
};
