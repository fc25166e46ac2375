import type { SqlRow } from '@crm/domain/sql/rows';
import type { SqlStatement } from '../../data/ports/ports.ts';

/** Where the worker keeps the database. It is passed as the worker's name. */
export type SqlStorage = 'file' | 'memory';

export type SqlCommand = { query: SqlStatement } | { transaction: SqlStatement[] };
/** `id` is unique across tabs. */
export type SqlRequest = SqlCommand & { id: string };
export type SqlResponse = { id: string; rows: SqlRow[] } | { id: string; error: string };
