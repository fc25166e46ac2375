import { formatNumber } from '@crm/domain/format/count';
import type { ReactNode } from 'react';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { createEntitySource, type EntitySource } from '../../ui/form/record-field.tsx';
import type { CreationDialogProps } from '../../ui/form/record-picker.tsx';
import { useRecordForm } from '../../ui/form/use-record-form.ts';
import { ItemFields } from './item-form.tsx';

function NewItemDialog({ searchText, onClose }: CreationDialogProps): ReactNode {
  const form = useRecordForm('inventory-items', null, { name: searchText || null });
  return (
    <FormDialog title="New item" form={form} onClose={onClose}>
      <ItemFields form={form} />
    </FormDialog>
  );
}

export const ITEM_PICKER_SOURCE: EntitySource<'inventory-items'> = {
  ...createEntitySource('inventory-items', (item) => ({
    label: item.name,
    description: `${formatNumber(item.qtyOnHand)} on hand`,
  })),
  creation: { label: 'New item', Dialog: NewItemDialog },
};
