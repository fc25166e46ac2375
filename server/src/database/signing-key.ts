import { createSecretKey, type KeyObject, randomBytes } from 'node:crypto';
import type { Database } from './database.ts';

/** The key is generated at the first start and stored in the database, so backups include it. */
export async function loadSigningKey(database: Database): Promise<KeyObject> {
  const { value } = await database.runTransaction(async ({ db }) => {
    await db
      .insertInto('server-secrets')
      .values({ name: 'signing-key', value: randomBytes(32).toString('hex') })
      .onConflict((conflict) => conflict.column('name').doNothing())
      .execute();
    return db
      .selectFrom('server-secrets')
      .select('value')
      .where('name', '=', 'signing-key')
      .executeTakeFirstOrThrow();
  });
  return createSecretKey(value, 'hex');
}
