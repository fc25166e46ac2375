import type { SqlRow } from '@crm/domain/sql/rows';
import type { SqlStatement } from '../../data/ports.ts';

export type SqlCommand = { query: SqlStatement } | { transaction: SqlStatement[] };
export type SqlRequest = SqlCommand & { id: number };
export type SqlResponse = { id: number; rows: SqlRow[] } | { id: number; error: string };
