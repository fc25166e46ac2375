import { inventoryAllocation } from '@crm/domain/entities/inventory-allocation';
import { joinDetails } from '@crm/domain/format/labels';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useRecord } from '../../data/record-queries.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { createRecord, updateRecord } from '../../data/writes.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { IntegerField } from '../../ui/form/number-field.tsx';
import { RecordField } from '../../ui/form/record-field.tsx';
import { useForm, useFormValue } from '../../ui/form/use-form.ts';
import { useNewRecordId } from '../../ui/form/use-record-form.ts';
import { goBack } from '../../ui/navigation.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { EVENT_PICKER_SOURCE } from '../events/event-picker-source.ts';
import {
  assertAllocationFits,
  describeAvailability,
  findAvailability,
} from './allocation-limit.ts';
import type { Allocation } from './inventory-queries.ts';
import { ITEM_PICKER_SOURCE } from './item-picker-source.tsx';

interface AllocationFormProps {
  allocation?: Allocation;
  /** The form shows a picker for whichever id is absent. */
  fixedIds: { eventId?: string; itemId?: string };
}

function getBackPath({ eventId, itemId }: AllocationFormProps['fixedIds']): string {
  if (eventId) return `/events/${eventId}?tab=inventory`;
  return itemId ? `/inventory-items/${itemId}` : '/inventory-items';
}

function AllocationForm({ allocation, fixedIds }: AllocationFormProps): ReactNode {
  const client = useClient();
  const newId = useNewRecordId();
  const [previous] = useState(allocation);
  const id = previous?.id ?? newId;
  const form = useForm({
    group: inventoryAllocation,
    initialValues: fixedIds,
    previous,
    async save(values) {
      const isIncrease = values.qty > (previous?.qty ?? 0);
      if (isIncrease) await assertAllocationFits(client.copy.db, { ...values, id });
      return previous
        ? updateRecord(client, 'inventory-allocations', previous, values)
        : createRecord(client, 'inventory-allocations', { ...values, id });
    },
  });
  const eventId = useFormValue(form, 'eventId');
  const itemId = useFormValue(form, 'itemId');
  const availability = useLiveQuery(findAvailability, { id, eventId, itemId });
  const fixedEvent = useRecord('events', fixedIds.eventId);
  const fixedItem = useRecord('inventory-items', fixedIds.itemId);
  const backPath = getBackPath(fixedIds);
  const deleteAction = useDeleteAction({
    entityName: 'inventory-allocations',
    record: allocation,
    onDeleted: () => goBack(backPath),
  });

  return (
    <FormScreen
      title={allocation ? 'Edit allocation' : 'Allocate inventory'}
      overline={joinDetails(fixedItem?.name, fixedEvent?.name) || undefined}
      form={form}
      backPath={backPath}
      menuActions={[deleteAction]}
    >
      {!fixedIds.eventId && (
        <RecordField
          form={form}
          name="eventId"
          label="Event"
          source={EVENT_PICKER_SOURCE}
          isRequired
        />
      )}
      {!fixedIds.itemId && (
        <RecordField
          form={form}
          name="itemId"
          label="Item"
          source={ITEM_PICKER_SOURCE}
          isRequired
        />
      )}
      <IntegerField
        form={form}
        name="qty"
        label="Quantity"
        hint={availability ? describeAvailability(availability) : undefined}
      />
    </FormScreen>
  );
}

export function NewAllocationScreen(): ReactNode {
  const { eventId, itemId } = useLocalSearchParams<{ eventId?: string; itemId?: string }>();
  return <AllocationForm fixedIds={{ eventId, itemId }} />;
}

export function EditAllocationScreen(): ReactNode {
  return (
    <RecordLoader entityName="inventory-allocations">
      {(allocation) => <AllocationForm allocation={allocation} fixedIds={allocation} />}
    </RecordLoader>
  );
}
