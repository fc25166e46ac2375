import { canWrite } from '@crm/domain/rules/permissions';
import type { EntityName, RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { findRecord, searchRecords, useRecord } from '../../data/record-queries.ts';
import { useViewer } from '../../data/viewer.ts';
import { InputBox } from '../text-input.tsx';
import { FieldFrame, type FieldProps, useField } from './field-frame.tsx';
import { ClearButton, PickerButton } from './picker-button.tsx';
import { pickRecord, type RecordSource } from './record-picker.tsx';

export interface EntitySource<Name extends EntityName> extends RecordSource {
  entityName: Name;
  describeRecord: (record: RecordOf<Name>) => { label: string; description?: string | null };
}

/** Call it at module level. The entity must declare `searchFields`. */
export function createEntitySource<Name extends EntityName>(
  entityName: Name,
  describeRecord: EntitySource<Name>['describeRecord'],
): EntitySource<Name> {
  return {
    entityName,
    describeRecord,
    async searchOptions(db, searchText, limit) {
      const records = await searchRecords(db, { entityName, searchText }, limit);
      return records.map((record) => ({ value: record.id, ...describeRecord(record) }));
    },
  };
}

export interface RecordFieldProps<V, Name extends EntityName> extends FieldProps<V> {
  source: EntitySource<Name>;
  isRequired?: boolean;
  onPick?: (record: RecordOf<Name>) => void;
}

export function RecordField<V, Name extends EntityName>({
  form,
  name,
  label,
  hint,
  source,
  isRequired,
  onPick,
}: RecordFieldProps<V, Name>): ReactNode {
  const { copy } = useClient();
  const { member } = useViewer();
  const { value, setValue, error } = useField<string>(form, name);
  const record = useRecord(source.entityName, value);

  async function chooseRecord(): Promise<void> {
    const creation = canWrite(member, source.entityName) ? source.creation : undefined;
    const id = await pickRecord({
      title: label,
      source: { ...source, creation },
      selectedId: value,
    });
    if (id === null) return;
    setValue(id);
    const pickedRecord = await findRecord(copy.db, source.entityName, id);
    if (pickedRecord) onPick?.(pickedRecord);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox hasError={error !== undefined}>
        <PickerButton
          label={label}
          text={record && source.describeRecord(record).label}
          onPress={chooseRecord}
        />
        {!isRequired && value !== null && (
          <ClearButton label={label} onPress={() => setValue(null)} />
        )}
      </InputBox>
    </FieldFrame>
  );
}
