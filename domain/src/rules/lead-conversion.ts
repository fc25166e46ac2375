import type { RecordOf, ValuesOf } from '../schema/registry.ts';

/** The values that converting `lead` copies into its event. */
export function buildEventValues(
  lead: RecordOf<'leads'>,
): Pick<
  ValuesOf<'events'>,
  'name' | 'clientContactId' | 'clientCompanyId' | 'currency' | 'budget'
> {
  return {
    name: lead.title,
    clientContactId: lead.contactId,
    clientCompanyId: lead.companyId,
    currency: lead.currency,
    budget: lead.value,
  };
}
