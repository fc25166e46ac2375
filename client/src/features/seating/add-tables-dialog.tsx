import type { BatchOperation } from '@crm/domain/api/batch';
import { table } from '@crm/domain/entities/table';
import { defineInteger } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { createRecordId, sendBatch } from '../../data/writes.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { IntegerField } from '../../ui/form/number-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';

const MAX_TABLE_COUNT = 500;
const DEFAULT_NAME = 'Table';
const DEFAULT_CAPACITY = 8;

const FIELDS = {
  tableCount: defineInteger(1, MAX_TABLE_COUNT),
  capacity: table.fields.capacity,
  name: table.fields.name,
};

/** Numbers the tables, skipping the names in use. A single table keeps an unused custom name. */
function generateNames(name: string, tableCount: number, tables: RecordOf<'tables'>[]): string[] {
  const usedNames = new Set(tables.map((existing) => existing.name));
  if (tableCount === 1 && name !== DEFAULT_NAME && !usedNames.has(name)) return [name];
  return Array.from({ length: tableCount + tables.length }, (_, index) => `${name} ${index + 1}`)
    .filter((candidate) => !usedNames.has(candidate))
    .slice(0, tableCount);
}

interface AddTablesDialogProps {
  functionId: string;
  /** The function's tables when the dialog was opened. */
  tables: RecordOf<'tables'>[];
  onClose: (result: unknown) => void;
}

function AddTablesDialog({ functionId, tables, onClose }: AddTablesDialogProps): ReactNode {
  const client = useClient();
  const [ids] = useState(() =>
    Array.from({ length: MAX_TABLE_COUNT }, () => createRecordId(client)),
  );
  const form = useForm({
    group: { fields: FIELDS },
    initialValues: { name: DEFAULT_NAME, capacity: tables.at(-1)?.capacity ?? DEFAULT_CAPACITY },
    save({ name, tableCount, capacity }) {
      const names = generateNames(name, tableCount, tables);
      // A retry skips the ids that exist, so the updates carry any correction.
      const operations = (['create', 'update'] as const).flatMap((action) =>
        ids.slice(0, tableCount).map((id, index): BatchOperation => {
          return {
            action,
            entity: 'tables',
            id,
            values: { functionId, name: names[index], capacity },
          };
        }),
      );
      return sendBatch(client, operations);
    },
  });
  return (
    <FormDialog title="Add tables" form={form} submitLabel="Add" onClose={onClose}>
      <FieldRow>
        <IntegerField form={form} name="tableCount" label="How many" autoFocus />
        <IntegerField form={form} name="capacity" label="Seats at each" />
      </FieldRow>
      <TextField
        form={form}
        name="name"
        label="Name"
        hint="Several are numbered: Table 1, Table 2 and so on."
      />
    </FormDialog>
  );
}

export function openAddTablesDialog(
  functionId: string,
  tables: RecordOf<'tables'>[],
): Promise<unknown> {
  return openDialog((close) => (
    <AddTablesDialog functionId={functionId} tables={tables} onClose={close} />
  ));
}
