import { isEntityName } from '@crm/domain/schema/registry';
import {
  AliasNode,
  type FromNode,
  type JoinNode,
  type KyselyPlugin,
  type OperationNode,
  OperationNodeTransformer,
  sql,
  TableNode,
} from 'kysely';

class WorkspaceScopeTransformer extends OperationNodeTransformer {
  readonly #workspaceId: string;

  constructor(workspaceId: string) {
    super();
    this.#workspaceId = workspaceId;
  }

  protected override transformFrom(node: FromNode): FromNode {
    const from = super.transformFrom(node);
    return { ...from, froms: from.froms.map((source) => this.#scopeSource(source)) };
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    return { ...join, table: this.#scopeSource(join.table) };
  }

  #scopeSource(source: OperationNode): OperationNode {
    const table = AliasNode.is(source) ? source.node : source;
    if (!TableNode.is(table)) return source;
    const tableName = table.table.identifier.name;
    if (!isEntityName(tableName)) return source;

    const scoped =
      sql`(select * from ${sql.table(tableName)} where "workspaceId" = ${this.#workspaceId})`
        .as(tableName)
        .toOperationNode();
    return AliasNode.is(source) ? ({ ...scoped, alias: source.alias } as AliasNode) : scoped;
  }
}

/**
 * Replaces every entity table in a query, joins and subqueries included, with that table's rows
 * of one workspace. Both engines flatten the subquery, so indexes still apply.
 */
export function createWorkspaceScope(workspaceId: string): KyselyPlugin {
  const transformer = new WorkspaceScopeTransformer(workspaceId);
  return {
    transformQuery: ({ node }) => transformer.transformNode(node),
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
