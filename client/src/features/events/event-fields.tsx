import type { ValuesOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { ChoiceField, MemberField } from '../../ui/form/choice-field.tsx';
import { CurrencyAmountFields } from '../../ui/form/currency-amount-fields.tsx';
import { TIME_ZONE_OPTIONS } from '../../ui/form/locale-options.ts';
import type { Form } from '../../ui/form/use-form.ts';
import { CompanyField } from '../contacts/companies/company-field.tsx';
import { ContactField } from '../contacts/contact-field.tsx';

/** The fields that the new and edit forms share. */
export function EventFields<V extends ValuesOf<'events'>>({
  form,
  currencyLockReason,
}: {
  form: Form<V>;
  currencyLockReason?: string;
}): ReactNode {
  return (
    <>
      <ContactField form={form} name="clientContactId" label="Client" />
      <CurrencyAmountFields
        form={form}
        name="budget"
        label="Client's budget"
        currencyLockReason={currencyLockReason}
      />
      <ChoiceField
        form={form}
        name="timeZone"
        label="Time zone at the venue"
        options={TIME_ZONE_OPTIONS}
      />
      <CompanyField
        form={form}
        name="clientCompanyId"
        label="Company to bill"
        hint="Leave it empty for a private client."
      />
      <MemberField form={form} name="ownerId" label="Owner" />
    </>
  );
}
