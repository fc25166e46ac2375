import type { Kysely } from 'kysely';
import {
  createEntityTable,
  createFilterIndexes,
  createWorkspaceIndex,
} from '../migration-steps.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'companies', {
    name: 'text',
    phone: 'text?',
    email: 'text?',
    address: 'text?',
    taxNumber: 'text?',
    notes: 'text?',
  });
  await createEntityTable(
    db,
    'contacts',
    {
      firstName: 'text?',
      lastName: 'text?',
      companyId: 'text?',
      phone: 'text?',
      email: 'text?',
      address: 'text?',
      taxNumber: 'text?',
      distinctContactIds: 'text?',
    },
    ['companyId'],
  );
  await createEntityTable(
    db,
    'leads',
    {
      title: 'text',
      contactId: 'text?',
      companyId: 'text?',
      stage: 'text',
      value: 'bigint',
      currency: 'text',
      source: 'text?',
      eventDate: 'text?',
      guestCount: 'bigint?',
      followUpAt: 'text?',
      lostReason: 'text?',
      ownerId: 'text',
      closedAt: 'text?',
    },
    ['stage', 'ownerId', 'contactId', 'companyId'],
  );
  await createWorkspaceIndex(db, 'leads', ['createdAt']);
  await createFilterIndexes(db, 'leads', ['closedAt']);
  await createEntityTable(
    db,
    'activities',
    { leadId: 'text', type: 'text', body: 'text', at: 'text', byMemberId: 'text?' },
    ['leadId'],
  );
  await createEntityTable(
    db,
    'stage-changes',
    {
      leadId: 'text',
      fromStage: 'text',
      toStage: 'text',
      lostReason: 'text?',
      byMemberId: 'text?',
    },
    ['leadId'],
  );
}
