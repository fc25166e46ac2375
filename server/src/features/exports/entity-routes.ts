import { ApiError } from '@crm/domain/api/errors';
import { type ExportFormat, MAX_EXPORT_IDS } from '@crm/domain/api/exports';
import { formatNumber } from '@crm/domain/format/count';
import { MEGABYTE } from '@crm/domain/format/file-size';
import { idField } from '@crm/domain/schema/field-types';
import { ENTITY_NAMES, type EntityName, getEntity } from '@crm/domain/schema/registry';
import * as v from 'valibot';
import { defineRoute, type MemberRequest, type Route } from '../../http/route.ts';
import { createFilterEntries } from '../../records/record-routes.ts';
import { loadExportScope } from './columns/column.ts';
import { createEntitySheet } from './entity-sheet.ts';
import { MAX_XLSX_ROWS } from './files/xlsx-file.ts';
import { countRecords } from './record-pages.ts';
import { formatSchema, sendSheets } from './send-export.ts';

const selectionSchema = v.object({
  ids: v.config(
    v.pipe(
      v.array(idField.schema, 'Send a list of ids.'),
      v.maxLength(MAX_EXPORT_IDS, `Send at most ${formatNumber(MAX_EXPORT_IDS)}.`),
    ),
    { abortEarly: true },
  ),
});

async function sendEntityExport(
  request: MemberRequest<{ format: ExportFormat }>,
  entityName: EntityName,
  ids?: string[],
): Promise<Response> {
  const { format, ...filters } = request.query;
  const scope = await loadExportScope(request, filters);
  if (format === 'xlsx' && !ids && (await countRecords(scope, entityName)) > MAX_XLSX_ROWS) {
    throw new ApiError(
      'too_large',
      'This list has more rows than a workbook holds. Export it as CSV.',
    );
  }
  const sheet = await createEntitySheet(scope, entityName, { ids });
  return sendSheets(request, sheet.name, format, [sheet]);
}

function createEntityRoutes(entityName: EntityName): Route[] {
  const { plural } = getEntity(entityName).label;
  const declaration = {
    path: `/v1/exports/${entityName}`,
    query: v.object({ ...createFilterEntries(entityName), format: formatSchema }),
    responses: { 200: '*/*' },
  };
  return [
    defineRoute({
      ...declaration,
      method: 'get',
      summary: `Export ${plural} as a spreadsheet`,
      handle: (request) => sendEntityExport(request, entityName),
    }),
    defineRoute({
      ...declaration,
      method: 'post',
      summary: `Export the given ${plural} as a spreadsheet, in the given order`,
      body: selectionSchema,
      maxBodyBytes: 4 * MEGABYTE,
      handle: (request) => sendEntityExport(request, entityName, request.body.ids),
    }),
  ];
}

export const entityExportRoutes: Route[] = ENTITY_NAMES.flatMap(createEntityRoutes);
