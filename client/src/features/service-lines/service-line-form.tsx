import { formatExactMoney } from '@crm/domain/format/money';
import { buildLineValues } from '@crm/domain/rules/catalog';
import { computeLineTotal } from '@crm/domain/rules/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { MoneyField, QuantityField } from '../../ui/form/number-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useFormValue } from '../../ui/form/use-form.ts';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';
import { goBack } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { EventChildLoader } from '../events/event-child-loader.tsx';
import { ServiceField } from '../services/service-field.tsx';
import { VendorCostFields } from '../vendors/vendor-cost-fields.tsx';
import { VendorField } from '../vendors/vendor-field.tsx';
import { HeadCountField } from './head-count-field.tsx';

function LineTotal({
  form,
  currency,
}: {
  form: RecordForm<'event-services'>;
  currency: string;
}): ReactNode {
  const qty = useFormValue(form, 'qty');
  const price = useFormValue(form, 'price');
  const total = qty && price ? computeLineTotal({ qty, price }) : 0;
  return (
    <Text variant="strong" isTabular>
      Total {formatExactMoney(total, currency)}
    </Text>
  );
}

function ServiceLineForm({
  event,
  line,
}: {
  event: RecordOf<'events'>;
  line: RecordOf<'event-services'> | null;
}): ReactNode {
  const { workspace } = useViewer();
  const backPath = `/events/${event.id}?tab=services`;
  const form = useRecordForm('event-services', line, {
    eventId: event.id,
    taxRate: line?.taxRate ?? workspace.defaultTaxRate ?? 0,
  });
  const deleteAction = useDeleteAction({
    entityName: 'event-services',
    record: line,
    onDeleted: () => goBack(backPath),
  });

  function copyFromCatalog(service: RecordOf<'services'>): void {
    const { name, price } = buildLineValues(service, {
      catalogCurrency: workspace.currency,
      lineCurrency: event.currency,
    });
    form.setValue('name', name);
    if (price !== null) form.setValue('price', price);
  }

  return (
    <FormScreen
      title={line ? 'Edit service' : 'Add service'}
      overline={event.name}
      form={form}
      backPath={backPath}
      menuActions={[deleteAction]}
    >
      <ServiceField
        form={form}
        name="serviceId"
        label="From the catalog"
        onPick={copyFromCatalog}
      />
      <TextField form={form} name="name" label="Service name" />
      <FieldRow>
        <QuantityField form={form} name="qty" label="Quantity" />
        <MoneyField form={form} name="price" label="Price per unit" currency={event.currency} />
      </FieldRow>
      <LineTotal form={form} currency={event.currency} />
      <HeadCountField form={form} eventId={event.id} />
      <QuantityField form={form} name="taxRate" label="Tax rate (%)" blankValue={0} />
      <VendorField form={form} name="vendorId" label="Vendor" />
      <VendorCostFields form={form} currency={event.currency} />
    </FormScreen>
  );
}

export function ServiceLineFormScreen(): ReactNode {
  return (
    <EventChildLoader entityName="event-services">
      {(event, line) => <ServiceLineForm event={event} line={line} />}
    </EventChildLoader>
  );
}
