import type { Reader } from '@crm/domain/sql/reader';
import { hashKey, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import { type KyselyPlugin, OperationNodeTransformer, type TableNode } from 'kysely';
import type { Copy } from './copy/copy.ts';

/** Must be a module-level function: its identity is part of the cache key. */
export type CopyQuery<Args extends unknown[], Result> = (
  db: Reader,
  ...args: Args
) => Promise<Result>;

class TableCollector extends OperationNodeTransformer {
  readonly tableNames = new Set<string>();

  readonly plugin: KyselyPlugin = {
    transformQuery: ({ node }) => this.transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  };

  protected override transformTable(node: TableNode): TableNode {
    this.tableNames.add(node.table.identifier.name);
    return node;
  }
}

/** Caches query results, and records which tables each query reads. */
export class QueryCache {
  readonly queryClient = new QueryClient({
    // The queries read a local database, so they must run offline too.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 60_000,
        retry: false,
        throwOnError: true,
      },
    },
  });
  readonly #copy: Copy;
  readonly #idByFunction = new Map<unknown, number>();
  readonly #tableNamesByQuery = new WeakMap<Query, Set<string>>();

  constructor(copy: Copy) {
    this.#copy = copy;
  }

  getQueryOptions<Args extends unknown[], Result>(
    runQuery: CopyQuery<Args, Result>,
    args: Args,
  ): { queryKey: QueryKey; queryFn: () => Promise<Result> } {
    if (!this.#idByFunction.has(runQuery))
      this.#idByFunction.set(runQuery, this.#idByFunction.size);
    const queryKey = [this.#idByFunction.get(runQuery), ...args];
    return {
      queryKey,
      queryFn: () => {
        const collector = new TableCollector();
        const query = this.queryClient.getQueryCache().get(hashKey(queryKey));
        if (query) this.#tableNamesByQuery.set(query, collector.tableNames);
        return runQuery(this.#copy.db.withPlugin(collector.plugin), ...args);
      },
    };
  }

  async waitForRunningQueries(): Promise<void> {
    const runningQueries = this.queryClient.getQueryCache().findAll({
      fetchStatus: 'fetching',
      predicate: (query) => this.#tableNamesByQuery.has(query),
    });
    await Promise.allSettled(runningQueries.flatMap((query) => query.promise ?? []));
  }

  /** Reruns the mounted queries that read one of `tableNames`, and drops the unmounted ones. */
  async invalidateTables(tableNames: ReadonlySet<string>): Promise<void> {
    const predicate = (query: Query): boolean =>
      [...tableNames].some((name) => this.#tableNamesByQuery.get(query)?.has(name));
    this.queryClient.removeQueries({ predicate, type: 'inactive' });
    // A first run that is still in flight may have read the old rows.
    await this.queryClient.cancelQueries({ predicate });
    await this.queryClient.invalidateQueries({ predicate });
  }
}
