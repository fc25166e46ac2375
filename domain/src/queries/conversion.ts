import type { SelectQueryBuilder } from 'kysely';
import { groupBy, sumBy } from '../collections.ts';
import type { EntityTables } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';

export type LeadSelection = SelectQueryBuilder<EntityTables, 'leads', object>;

export interface Conversion {
  won: number;
  lost: number;
  conversionRate: number | null;
}

/** Each list is sorted by its number of leads, descending. */
export interface ConversionBreakdown {
  conversionBySource: (Conversion & { source: string | null })[];
  conversionByMember: (Conversion & { memberId: string; displayName: string })[];
  lostReasons: { reason: string; count: number }[];
}

export function computeConversionRate({ won, lost }: { won: number; lost: number }): number | null {
  return won + lost === 0 ? null : won / (won + lost);
}

/** Values of `column` that differ only in letter case form one group. */
async function listConversions(
  closedLeads: LeadSelection,
  column: 'source' | 'ownerId' | 'lostReason',
): Promise<(Conversion & { key: string | null })[]> {
  const rows = await closedLeads
    .select((eb) => [
      eb.ref(column).as('key'),
      eb.fn.countAll<number>().filterWhere('stage', '=', 'won').as('won'),
      eb.fn.countAll<number>().filterWhere('stage', '=', 'lost').as('lost'),
    ])
    .groupBy(column)
    // The most frequent spelling comes first, and names its group.
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy(column, (order) => order.asc().nullsLast())
    .execute();

  return [...groupBy(rows, (row) => row.key?.toLowerCase()).values()]
    .map((group) => {
      const counts = { won: sumBy(group, (row) => row.won), lost: sumBy(group, (row) => row.lost) };
      return {
        key: group[0]?.key ?? null,
        ...counts,
        conversionRate: computeConversionRate(counts),
      };
    })
    .sort((left, right) => right.won + right.lost - (left.won + left.lost));
}

export async function buildConversionBreakdown(
  db: Reader,
  closedLeads: LeadSelection,
): Promise<ConversionBreakdown> {
  const [bySource, byOwnerId, byLostReason, members] = await Promise.all([
    listConversions(closedLeads, 'source'),
    listConversions(closedLeads, 'ownerId'),
    listConversions(closedLeads, 'lostReason'),
    db.selectFrom('members').select(['id as memberId', 'displayName']).execute(),
  ]);
  return {
    conversionBySource: bySource.map(({ key, ...conversion }) => ({ source: key, ...conversion })),
    conversionByMember: byOwnerId.flatMap(({ key, ...conversion }) => {
      const member = members.find(({ memberId }) => memberId === key);
      return member ? [{ ...member, ...conversion }] : [];
    }),
    lostReasons: byLostReason.flatMap(({ key, lost }) =>
      key === null ? [] : [{ reason: key, count: lost }],
    ),
  };
}
