import type { ReactNode } from 'react';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { IntegerField } from '../../ui/form/number-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';
import { OwnerOnly } from '../../ui/screen/owner-only.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import type { InventoryItem } from './inventory-queries.ts';

export function ItemFields({
  form,
  autoFocus = true,
}: {
  form: RecordForm<'inventory-items'>;
  autoFocus?: boolean;
}): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="e.g. Round table"
        autoFocus={autoFocus}
      />
      <IntegerField form={form} name="qtyOnHand" label="Quantity on hand" />
    </>
  );
}

export function ItemForm({ item }: { item?: InventoryItem }): ReactNode {
  const form = useRecordForm('inventory-items', item);
  return (
    <OwnerOnly title="Inventory">
      <FormScreen
        title={item ? 'Edit item' : 'New item'}
        overline="Inventory"
        form={form}
        backPath={item ? `/inventory-items/${item.id}` : '/inventory-items'}
      >
        <ItemFields form={form} autoFocus={!item} />
      </FormScreen>
    </OwnerOnly>
  );
}

export function EditItemScreen(): ReactNode {
  return (
    <RecordLoader entityName="inventory-items">{(item) => <ItemForm item={item} />}</RecordLoader>
  );
}
