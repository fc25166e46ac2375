import type { billingAddressFields } from '@crm/domain/entities/shared-fields';
import type { Values } from '@crm/domain/schema/entity';
import type { ReactNode } from 'react';
import { TextField } from '../../ui/form/text-field.tsx';
import type { Form } from '../../ui/form/use-form.ts';
import { DetailRow } from '../../ui/list/list-row.tsx';

type BillingAddress = Values<typeof billingAddressFields>;

export function BillingAddressFields<V extends BillingAddress>({
  form,
}: {
  form: Form<V>;
}): ReactNode {
  return (
    <>
      <TextField form={form} name="address" label="Address" kind="notes" />
      <TextField form={form} name="taxNumber" label="Tax number" kind="code" />
    </>
  );
}

/** Returns a list, so that a `CardList` puts a divider between the rows. */
export function renderBillingAddressRows({ address, taxNumber }: BillingAddress): ReactNode[] {
  return [
    address !== null && <DetailRow key="address" label="Address" value={address} />,
    taxNumber !== null && <DetailRow key="taxNumber" label="Tax number" value={taxNumber} />,
  ];
}
