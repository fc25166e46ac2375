import { OPEN_LEAD_STAGES } from '@crm/domain/entities/lead';
import { joinDetails, LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { formatDate } from '../../ui/date-format.ts';
import { createEntitySource, type EntitySource } from '../../ui/form/record-field.tsx';

const ALL_LEADS = createEntitySource('leads', ({ title, stage, eventDate }) => ({
  label: title,
  description: joinDetails(LEAD_STAGE_LABELS[stage], eventDate && formatDate(eventDate)),
}));

/** Until something is typed, a picker offers the open leads that changed last. */
export const LEAD_PICKER_SOURCE: EntitySource<'leads'> = {
  ...ALL_LEADS,
  async searchOptions(db, searchText, limit) {
    if (searchText.trim()) return ALL_LEADS.searchOptions(db, searchText, limit);
    const leads = await db
      .selectFrom('leads')
      .selectAll()
      .where('stage', 'in', OPEN_LEAD_STAGES)
      .orderBy('updatedAt', 'desc')
      .limit(limit)
      .execute();
    return leads.map((lead) => ({ value: lead.id, ...ALL_LEADS.describeRecord(lead) }));
  },
};
