import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { MoneyField } from '../../ui/form/number-field.tsx';
import { SuggestedTextField } from '../../ui/form/suggested-text-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';
import { goBack } from '../../ui/navigation.ts';
import { OwnerOnly } from '../../ui/screen/owner-only.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';

const COMMON_UNITS = ['each', 'guest', 'hour', 'day'];

export function ServiceFields({
  form,
  autoFocus = true,
}: {
  form: RecordForm<'services'>;
  autoFocus?: boolean;
}): ReactNode {
  const { workspace } = useViewer();
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="e.g. Three-course dinner"
        autoFocus={autoFocus}
      />
      <MoneyField
        form={form}
        name="unitPrice"
        label="Unit price"
        currency={workspace.currency}
        hint="Events keep the price that they were given."
      />
      <SuggestedTextField form={form} name="unit" label="Unit" suggestions={COMMON_UNITS} />
    </>
  );
}

export function ServiceForm({ service }: { service?: RecordOf<'services'> }): ReactNode {
  const form = useRecordForm('services', service);
  const deleteAction = useDeleteAction({
    entityName: 'services',
    record: service,
    onDeleted: () => goBack('/services'),
  });
  return (
    <OwnerOnly title="Services">
      <FormScreen
        title={service ? 'Edit service' : 'New service'}
        form={form}
        backPath="/services"
        menuActions={[deleteAction]}
      >
        <ServiceFields form={form} autoFocus={!service} />
      </FormScreen>
    </OwnerOnly>
  );
}

export function EditServiceScreen(): ReactNode {
  return (
    <RecordLoader entityName="services">
      {(service) => <ServiceForm service={service} />}
    </RecordLoader>
  );
}
