import { createFieldError } from '@crm/domain/api/errors';
import {
  type ImportEntityName,
  type ImportOptions,
  importOptionsSchema,
  type ImportResult,
  importResultSchema,
  MAX_IMPORT_BYTES,
} from '@crm/domain/api/imports';
import { getEntity } from '@crm/domain/schema/registry';
import type { Store } from '../../database/store.ts';
import { readBody } from '../../http/request-body.ts';
import { defineRoute, type MemberRequest, type Route } from '../../http/route.ts';
import { requireWriter } from '../../records/client-writes.ts';
import { createFairQueue } from '../../workers/fair-queue.ts';
import { runInWorker } from '../../workers/run-in-worker.ts';
import { ImportPlan } from './import-plan.ts';
import { importers } from './importers/index.ts';
import type { ParsedImport, parseImport } from './parse-import.ts';
import { saveImport } from './save-import.ts';
import { streamResult } from './stream-result.ts';

/** Above this size, the parser's memory is released before saving begins. */
const LARGE_FILE_BYTES = 512 * 1024;

/** One import at a time holds its rows in memory; the waiting ones hold only their bytes. */
const queueImport = createFairQueue({
  concurrency: 1,
  maxTaskCount: 16,
  busyMessage: 'Many imports are running. Try again in a moment.',
});

function mergeByRow<Item extends { row: number }>(first: Item[], second: Item[]): Item[] {
  return first.concat(second).sort((left, right) => left.row - right.row);
}

function buildResult(id: string | null, parsed: ParsedImport, plan: ImportPlan): ImportResult {
  return {
    id,
    headerRow: parsed.headerRow,
    columns: parsed.columns,
    extraFieldLabels: parsed.extraFieldLabels,
    rows: plan.rows,
    skipped: mergeByRow(parsed.skipped, plan.skipped),
    warnings: mergeByRow(parsed.warnings, plan.warnings),
    questions: parsed.questions,
  };
}

async function runImport(
  { services, session, store, write, query: options }: MemberRequest<ImportOptions>,
  entityName: ImportEntityName,
  bytes: Uint8Array,
): Promise<ImportResult> {
  const workspace = await store.getWorkspace();
  const context = {
    now: services.clock.now().toISOString(),
    memberId: session.member.id,
    workspace: { ...workspace, region: options.region ?? workspace.region },
  };
  const importer = importers[entityName];
  const extraFieldLabels = (await importer.loadExtraFieldLabels?.(store.db, options)) ?? {};
  const parsed = await runInWorker<typeof parseImport>(
    import.meta.resolve('./parse-import.ts'),
    'parseImport',
    { entityName, bytes, options, context, extraFieldLabels },
    { isIsolated: bytes.length > LARGE_FILE_BYTES },
  );

  async function buildPlan(source: Store): Promise<ImportPlan> {
    const plan = new ImportPlan(source, options);
    await importer.planRows(plan, parsed.drafts);
    return plan;
  }

  if (options.dryRun) return buildResult(null, parsed, await buildPlan(store));

  const openQuestion = parsed.questions.find(({ answer }) => answer === null);
  if (openQuestion) throw createFieldError('invalid', openQuestion.parameter, openQuestion.message);
  return write(async (transaction) => {
    const plan = await buildPlan(transaction);
    const id = await saveImport(transaction, plan, { entityName, createdBy: context.memberId });
    return buildResult(id, parsed, plan);
  });
}

export function createImportRoute(entityName: ImportEntityName): Route {
  return defineRoute({
    method: 'post',
    path: `/v1/imports/${entityName}`,
    summary: `Import ${getEntity(entityName).label.plural} from the file in the request body`,
    query: importOptionsSchema,
    documentedBody: 'application/octet-stream',
    responses: { 200: importResultSchema },
    async handle(request) {
      requireWriter(request.session, entityName);
      const bytes = await readBody(request.http.env.incoming, MAX_IMPORT_BYTES);
      const result = await queueImport(request.store.workspaceId, () =>
        runImport(request, entityName, bytes),
      );
      return request.http.body(streamResult(result), 200, { 'Content-Type': 'application/json' });
    },
  });
}
