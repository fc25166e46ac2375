import { isClosedStage } from '@crm/domain/entities/lead';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { MemberField } from '../../ui/form/choice-field.tsx';
import { CurrencyAmountFields } from '../../ui/form/currency-amount-fields.tsx';
import { DateField, InstantField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { IntegerField } from '../../ui/form/number-field.tsx';
import { SuggestedTextField } from '../../ui/form/suggested-text-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { CompanyField } from '../contacts/companies/company-field.tsx';
import { ContactField } from '../contacts/contact-field.tsx';
import { listUsedValues } from './pipeline-queries.ts';

const COMMON_SOURCES = ['Referral', 'Website', 'Instagram'];

export function LeadForm({ lead }: { lead?: RecordOf<'leads'> }): ReactNode {
  const { contactId, companyId } = useLocalSearchParams<{
    contactId?: string;
    companyId?: string;
  }>();
  const form = useRecordForm('leads', lead, lead ? {} : { contactId, companyId });
  const usedSources = useLiveQuery(listUsedValues, 'source') ?? [];

  function copyCompany(contact: RecordOf<'contacts'>): void {
    if (contact.companyId !== null) form.setValue('companyId', contact.companyId);
  }

  return (
    <FormScreen
      title={lead ? 'Edit lead' : 'New lead'}
      form={form}
      backPath={lead ? `/leads/${lead.id}` : '/leads'}
      onSaved={lead ? undefined : ({ id }): void => router.replace(`/leads/${id}`)}
    >
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="e.g. Garden wedding"
        autoFocus={!lead}
      />
      <ContactField form={form} name="contactId" label="Contact" onPick={copyCompany} />
      <CurrencyAmountFields form={form} name="value" label="Value" />
      <DateField form={form} name="eventDate" label="Event date" isClearable />
      <IntegerField form={form} name="guestCount" label="Expected guests" />
      {!(lead && isClosedStage(lead.stage)) && (
        <InstantField form={form} name="followUpAt" label="Follow-up" isClearable />
      )}
      {lead?.stage === 'lost' && (
        <TextField form={form} name="lostReason" label="Why it was lost" />
      )}
      <SuggestedTextField
        form={form}
        name="source"
        label="Source"
        suggestions={[...usedSources, ...COMMON_SOURCES]}
      />
      <CompanyField form={form} name="companyId" label="Company" />
      <MemberField form={form} name="ownerId" label="Owner" />
    </FormScreen>
  );
}

export function EditLeadScreen(): ReactNode {
  return <RecordLoader entityName="leads">{(lead) => <LeadForm lead={lead} />}</RecordLoader>;
}
