import { type Kysely, sql } from 'kysely';
import { createFilterIndexes } from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createFilterIndexes(db, 'contacts', ['phone']);
  await sql`create index "contacts_email" on "contacts" ("workspaceId", lower("email"), "id")`.execute(
    db,
  );
}
