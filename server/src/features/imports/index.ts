import { IMPORT_ENTITY_NAMES } from '@crm/domain/api/imports';
import type { Feature } from '../feature.ts';
import { listImportsRoute, undoImportRoute } from './history-routes.ts';
import { createImportRoute } from './import-route.ts';

export const importsFeature: Feature = {
  routes: [...IMPORT_ENTITY_NAMES.map(createImportRoute), listImportsRoute, undoImportRoute],
};
