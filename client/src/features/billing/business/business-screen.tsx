import type { ReactNode } from 'react';
import { useViewer } from '../../../data/viewer.ts';
import { CardList } from '../../../ui/card.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { QuantityField } from '../../../ui/form/number-field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { OwnerOnly } from '../../../ui/screen/owner-only.tsx';
import { useWorkspaceForm } from '../../settings/use-workspace-form.ts';
import { BillingAddressFields } from '../billing-address.tsx';
import { NextNumberRow, RestoreNotice } from './invoice-numbering.tsx';
import { LogoRow } from './logo-row.tsx';

const TITLE = 'Business details';

function BusinessForm(): ReactNode {
  const form = useWorkspaceForm();
  const { name } = useViewer().workspace;
  return (
    <FormScreen title={TITLE} form={form} backPath="/settings">
      <RestoreNotice />
      <CardList>
        <LogoRow />
        <NextNumberRow />
      </CardList>
      <TextField
        form={form}
        name="businessName"
        label="Name on quotes and invoices"
        kind="name"
        placeholder={name}
      />
      <BillingAddressFields form={form} />
      <QuantityField
        form={form}
        name="defaultTaxRate"
        label="Usual tax rate (%)"
        hint="New lines start with it."
      />
      <TextField
        form={form}
        name="paymentInstructions"
        label="Payment instructions"
        kind="notes"
        hint="Bank details or a payment link. They appear on each invoice."
      />
      <TextField
        form={form}
        name="defaultTerms"
        label="Usual terms"
        kind="notes"
        hint="New quotes start with them."
      />
    </FormScreen>
  );
}

export function BusinessScreen(): ReactNode {
  return (
    <OwnerOnly title={TITLE}>
      <BusinessForm />
    </OwnerOnly>
  );
}
