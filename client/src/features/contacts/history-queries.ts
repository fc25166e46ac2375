import type { EntityTables, RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { SelectQueryBuilder } from 'kysely';
import { type EventSummary, listEventSummaries } from '../events/event-queries.ts';

/** A company's history includes that of its contacts. */
export type HistoryFilter = { contactId: string } | { companyId: string };

type IdSelection<Name extends keyof EntityTables> = SelectQueryBuilder<
  EntityTables,
  Name,
  { id: string }
>;

function selectContactIds(db: Reader, filter: HistoryFilter): IdSelection<'contacts'> {
  const contactIds = db.selectFrom('contacts').select('id');
  return 'contactId' in filter
    ? contactIds.where('id', '=', filter.contactId)
    : contactIds.where('companyId', '=', filter.companyId);
}

function selectLeadIds(db: Reader, filter: HistoryFilter): IdSelection<'leads'> {
  return db
    .selectFrom('leads')
    .select('id')
    .where((eb) => {
      const hasContact = eb('contactId', 'in', selectContactIds(db, filter));
      return 'companyId' in filter ? hasContact.or('companyId', '=', filter.companyId) : hasContact;
    });
}

export function listLinkedLeads(
  db: Reader,
  filter: HistoryFilter,
  limit: number,
): Promise<RecordOf<'leads'>[]> {
  return db
    .selectFrom('leads')
    .selectAll()
    .where('id', 'in', selectLeadIds(db, filter))
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

export function listLinkedEvents(
  db: Reader,
  filter: HistoryFilter,
  limit: number,
): Promise<EventSummary[]> {
  return listEventSummaries(
    db,
    db
      .selectFrom('events')
      .where((eb) =>
        eb.or([
          eb('clientContactId', 'in', selectContactIds(db, filter)),
          ...('companyId' in filter ? [eb('clientCompanyId', '=', filter.companyId)] : []),
          eb('leadId', 'in', selectLeadIds(db, filter)),
        ]),
      )
      .orderBy('firstDay', (order) => order.desc().nullsFirst())
      .limit(limit),
  );
}

export function listLinkedAppointments(
  db: Reader,
  filter: HistoryFilter,
  limit: number,
): Promise<RecordOf<'appointments'>[]> {
  return db
    .selectFrom('appointments')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('contactId', 'in', selectContactIds(db, filter)),
        eb('leadId', 'in', selectLeadIds(db, filter)),
      ]),
    )
    .orderBy('startAt', 'desc')
    .limit(limit)
    .execute();
}
