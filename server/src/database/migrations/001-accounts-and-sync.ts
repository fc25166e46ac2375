import type { Kysely } from 'kysely';
import { createEntityTable, createTable, createWorkspaceIndex } from '../migration-steps.ts';

async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'server-secrets', { name: 'text', value: 'text' }, ['name']);
  await createEntityTable(db, 'workspaces', {
    name: 'text',
    ownerId: 'text',
    currency: 'text',
    timeZone: 'text',
    region: 'text',
    businessName: 'text?',
    address: 'text?',
    taxNumber: 'text?',
    logoId: 'text?',
    paymentInstructions: 'text?',
    defaultTerms: 'text?',
    defaultTaxRate: 'double precision?',
    nextQuoteNumber: 'bigint',
    nextInvoiceNumber: 'bigint',
    confirmedRestoreAt: 'text?',
  });
  await createEntityTable(db, 'members', {
    displayName: 'text',
    authUid: 'text?',
    email: 'text?',
    role: 'text',
    removedAt: 'text?',
    isTaskMailEnabled: 'boolean',
  });

  await createTable(
    db,
    'accounts',
    { authUid: 'text', workspaceId: 'text', memberId: 'text', email: 'text', passwordHash: 'text' },
    ['authUid'],
  );
  await db.schema.createIndex('accounts_email').on('accounts').column('email').unique().execute();

  await createTable(
    db,
    'sessions',
    {
      id: 'text',
      authUid: 'text',
      workspaceId: 'text',
      memberId: 'text',
      generation: 'bigint',
      userAgent: 'text?',
      createdAt: 'text',
      refreshedAt: 'text',
    },
    ['id'],
  );
  await createWorkspaceIndex(db, 'sessions', ['memberId']);

  await createTable(db, 'invites', { workspaceId: 'text', inviteCode: 'text', expiresAt: 'text' }, [
    'workspaceId',
  ]);
  await db.schema.createIndex('invites_code').on('invites').column('inviteCode').unique().execute();
}

async function createSyncTables(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'change-counters', { workspaceId: 'text', changeNumber: 'bigint' }, [
    'workspaceId',
  ]);
  await createTable(
    db,
    'commits',
    { workspaceId: 'text', changeNumber: 'bigint', nonce: 'text', entityNames: 'text' },
    ['workspaceId', 'changeNumber'],
  );
  await createTable(
    db,
    'tombstones',
    { workspaceId: 'text', entity: 'text', id: 'text', changeNumber: 'bigint' },
    ['workspaceId', 'changeNumber'],
  );
  await createWorkspaceIndex(db, 'tombstones', ['id']);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createAccountTables(db);
  await createSyncTables(db);
}
