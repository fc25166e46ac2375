import { randomBytes } from 'node:crypto';
import { createFieldError } from '@crm/domain/api/errors';
import { type LinkKind, listSubjectEntities, type SharedLink } from '@crm/domain/api/links';
import { listDistinct } from '@crm/domain/collections';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import { queryInChunks } from '@crm/domain/sql/reader';
import { v7 as createUuid } from 'uuid';
import type { ServerTables } from '../../database/tables.ts';
import type { EntityHooks } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { processInChunks } from '../../records/yielding-chunks.ts';

const TOKEN_BYTE_COUNT = 18;

export type LinkRow = ServerTables['links'];

export interface LinkTargets {
  kind: LinkKind;
  /** `[null]` for a kind without a subject entity. */
  targetIds: readonly (string | null)[];
  vendorId?: string | null;
}

export function getLinkPath({ kind, token }: Pick<LinkRow, 'kind' | 'token'>): string {
  return `/s/${kind}/${token}`;
}

export function toSharedLink(row: LinkRow, publicUrl: string): SharedLink {
  const { id, kind, targetId, vendorId, memberId, createdAt } = row;
  return { id, url: publicUrl + getLinkPath(row), kind, targetId, vendorId, memberId, createdAt };
}

async function assertSubjectsShareable(
  transaction: Transaction,
  { kind, targetIds, vendorId }: LinkTargets,
): Promise<void> {
  if (vendorId && !(await transaction.findRecord('vendors', vendorId))) {
    throw createFieldError('invalid', 'vendorId', 'That vendor does not exist.');
  }
  const entityNames = listSubjectEntities(kind);
  if (entityNames.length === 0) return;
  const missingIds = new Set(targetIds);
  for (const entityName of entityNames) {
    const subjectById = await transaction.findRecords(entityName, targetIds);
    for (const id of subjectById.keys()) missingIds.delete(id);
    for (const hooks of transaction.services.hooks) {
      const entityHooks: EntityHooks<EntityName> | undefined = hooks[entityName];
      entityHooks?.assertShareable?.([...subjectById.values()]);
    }
  }
  if (missingIds.size > 0) {
    const label = entityNames.map((name) => getEntity(name).label.singular).join(' or ');
    throw createFieldError('invalid', 'targetId', `That ${label} does not exist.`);
  }
}

/** Returns the caller's link to each target, by target id, and creates the missing ones. */
export async function ensureLinks(
  transaction: Transaction,
  targets: LinkTargets,
): Promise<Map<string | null, SharedLink>> {
  await assertSubjectsShareable(transaction, targets);
  const { connection, workspaceId, workspace, now, services } = transaction;
  const { kind, targetIds, vendorId = null } = targets;
  const memberId = transaction.memberId ?? workspace.ownerId;

  const ownLinks = connection.db
    .selectFrom('links')
    .selectAll()
    .where((eb) => eb.and({ workspaceId, kind, memberId, vendorId }));
  const existingRows = targetIds.includes(null)
    ? await ownLinks.where('targetId', 'is', null).execute()
    : await queryInChunks(listDistinct(targetIds), (ids) =>
        ownLinks.where('targetId', 'in', ids).execute(),
      );

  const missingIds = new Set(targetIds).difference(
    new Set(existingRows.map((row) => row.targetId)),
  );
  const newRows = [...missingIds].map((targetId): LinkRow => {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    return {
      id: createUuid(),
      workspaceId,
      token,
      kind,
      targetId,
      vendorId,
      memberId,
      createdAt: now,
    };
  });
  await processInChunks(newRows, async (rows) => {
    await connection.db.insertInto('links').values(rows).execute();
  });
  return new Map(
    [...existingRows, ...newRows].map((row) => [
      row.targetId,
      toSharedLink(row, services.publicUrl),
    ]),
  );
}

export async function withdrawLinks(
  { connection, workspaceId }: Transaction,
  column: 'id' | 'targetId' | 'vendorId' | 'memberId',
  records: readonly { id: string }[],
): Promise<void> {
  await processInChunks(records, async (chunk) => {
    const ids = chunk.map((record) => record.id);
    await connection.db
      .deleteFrom('links')
      .where('workspaceId', '=', workspaceId)
      .where(column, 'in', ids)
      .execute();
  });
}
