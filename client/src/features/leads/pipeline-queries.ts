import type { LeadStage } from '@crm/domain/entities/lead';
import type { Money } from '@crm/domain/rules/money';
import type { EntityTables, RecordOf } from '@crm/domain/schema/registry';
import { type Reader, sumColumn } from '@crm/domain/sql/reader';
import type { SelectQueryBuilder } from 'kysely';
import { matchesSearch } from '../../data/copy/search.ts';

/** Null matches every lead. */
export interface PipelineFilter {
  ownerId: string | null;
  source: string | null;
  /** Matches a lead's title, its contact or its company. */
  searchText: string;
}

export const NO_PIPELINE_FILTER: PipelineFilter = { ownerId: null, source: null, searchText: '' };

/** A lead with the names of its client and the id of its event. */
export interface LeadSummary extends RecordOf<'leads'> {
  firstName: string | null;
  lastName: string | null;
  companyName: string | null;
  eventId: string | null;
}

export interface StageTotal extends Money {
  stage: LeadStage;
  leadCount: number;
}

function selectLeads(
  db: Reader,
  { ownerId, source, searchText }: PipelineFilter,
): SelectQueryBuilder<EntityTables, 'leads', object> {
  let query = db.selectFrom('leads');
  if (ownerId !== null) query = query.where('leads.ownerId', '=', ownerId);
  if (source !== null) query = query.where('leads.source', '=', source);
  if (searchText.trim() === '') return query;

  const contactIds = db
    .selectFrom('contacts')
    .select('id')
    .where(matchesSearch(searchText, 'contacts'));
  const companyIds = db
    .selectFrom('companies')
    .select('id')
    .where(matchesSearch(searchText, 'companies'));
  return query.where((eb) =>
    eb.or([
      matchesSearch(searchText, 'leads'),
      eb('leads.contactId', 'in', contactIds),
      eb('leads.companyId', 'in', companyIds),
    ]),
  );
}

function listLeadSummaries(
  leads: SelectQueryBuilder<EntityTables, 'leads', object>,
): Promise<LeadSummary[]> {
  return leads
    .leftJoin('contacts', 'contacts.id', 'leads.contactId')
    .leftJoin('companies', 'companies.id', 'leads.companyId')
    .leftJoin('events', 'events.leadId', 'leads.id')
    .selectAll('leads')
    .select([
      'contacts.firstName',
      'contacts.lastName',
      'companies.name as companyName',
      'events.id as eventId',
    ])
    .execute();
}

export function listStageLeads(
  db: Reader,
  filter: PipelineFilter & { stage: LeadStage },
  limit: number,
): Promise<LeadSummary[]> {
  return listLeadSummaries(
    selectLeads(db, filter)
      .where('leads.stage', '=', filter.stage)
      .orderBy('leads.updatedAt', 'desc')
      .limit(limit),
  );
}

export function listLeadIds(
  db: Reader,
  filter: PipelineFilter,
  limit: number,
): Promise<{ id: string }[]> {
  return selectLeads(db, filter).select('id').orderBy('createdAt').limit(limit).execute();
}

export async function findLeadSummary(db: Reader, leadId: string): Promise<LeadSummary | null> {
  const [lead] = await listLeadSummaries(db.selectFrom('leads').where('leads.id', '=', leadId));
  return lead ?? null;
}

export function listStageTotals(db: Reader, filter: PipelineFilter): Promise<StageTotal[]> {
  return selectLeads(db, filter)
    .select((eb) => [
      'stage',
      'currency',
      eb.fn.countAll<number>().as('leadCount'),
      sumColumn(eb.ref('value')).as('amount'),
    ])
    .groupBy(['stage', 'currency'])
    .execute();
}

/** The values already in use, most frequent first. */
export async function listUsedValues(
  db: Reader,
  column: 'source' | 'lostReason',
): Promise<string[]> {
  const rows = await db
    .selectFrom('leads')
    .select(column)
    .where(column, 'is not', null)
    .groupBy(column)
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .limit(200)
    .execute();
  return rows.flatMap((row) => row[column] ?? []);
}
