import { ApiError } from '@crm/domain/api/errors';
import { listDistinct } from '@crm/domain/collections';
import {
  type EntityName,
  getEntity,
  listColumns,
  type RecordOf,
} from '@crm/domain/schema/registry';
import { queryInChunks, type Reader, toUntypedReader } from '@crm/domain/sql/reader';
import type { Connection } from './database.ts';
import { getFindStatement, getListStatement } from './record-statements.ts';
import { createWorkspaceScope } from './workspace-scope.ts';

export interface ListOptions {
  filters: Record<string, unknown>;
  /** The id after which the page starts; empty for the first page. */
  after: string;
  limit: number;
}

export function createNotFoundError(entityName: EntityName): ApiError {
  const { singular } = getEntity(entityName).label;
  return new ApiError('not_found', `This ${singular} was not found. It may have been deleted.`);
}

/** Reads the records of one workspace. No method can return another workspace's. */
export class Store {
  /** For the server's internal tables. Queries on it must filter by workspace themselves. */
  readonly connection: Connection;
  readonly workspaceId: string;
  #db: Reader | undefined;

  constructor(connection: Connection, workspaceId: string) {
    this.connection = connection;
    this.workspaceId = workspaceId;
  }

  /** A query builder in which every entity table holds only this workspace's rows. */
  get db(): Reader {
    this.#db ??= this.connection.db.withPlugin(
      createWorkspaceScope(this.workspaceId),
    ) as unknown as Reader;
    return this.#db;
  }

  async findRecord<Name extends EntityName>(
    entityName: Name,
    id: string,
  ): Promise<RecordOf<Name> | null> {
    const [record] = await getFindStatement(entityName)(this.connection, {
      workspaceId: this.workspaceId,
      id,
    });
    return (record as RecordOf<Name> | undefined) ?? null;
  }

  /** Throws a 404 error when the record does not exist. */
  async getRecord<Name extends EntityName>(entityName: Name, id: string): Promise<RecordOf<Name>> {
    const record = await this.findRecord(entityName, id);
    if (!record) throw createNotFoundError(entityName);
    return record;
  }

  getWorkspace(): Promise<RecordOf<'workspaces'>> {
    return this.getRecord('workspaces', this.workspaceId);
  }

  /** Returns the existing records by id. `ids` may contain duplicates and nulls. */
  async findRecords<Name extends EntityName>(
    entityName: Name,
    ids: readonly (string | null | undefined)[],
  ): Promise<Map<string, RecordOf<Name>>> {
    const records = await queryInChunks(
      listDistinct(ids),
      ([firstId = '', ...otherIds]): Promise<unknown[]> => {
        if (otherIds.length === 0) {
          return getFindStatement(entityName)(this.connection, {
            workspaceId: this.workspaceId,
            id: firstId,
          });
        }
        return toUntypedReader(this.db)
          .selectFrom(entityName as string)
          .select(listColumns(entityName).map((column) => column.name))
          .where('id', 'in', [firstId, ...otherIds])
          .execute();
      },
    );
    return new Map((records as RecordOf<Name>[]).map((record) => [record.id, record]));
  }

  /** Sorted by id. */
  async listRecords<Name extends EntityName>(
    entityName: Name,
    { filters, after, limit }: ListOptions,
  ): Promise<RecordOf<Name>[]> {
    const statement = getListStatement(entityName, ...Object.keys(filters));
    const records = await statement(this.connection, {
      ...filters,
      workspaceId: this.workspaceId,
      after,
      limit,
    });
    return records as RecordOf<Name>[];
  }
}
