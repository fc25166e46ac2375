import {
  type EntityName,
  getEntity,
  type RecordOf,
  type ValuesOf,
} from '@crm/domain/schema/registry';
import { useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { createRecord, createRecordId, updateRecord } from '../../data/writes.ts';
import { type Draft, type Form, useForm } from './use-form.ts';

export type RecordForm<Name extends EntityName> = Form<ValuesOf<Name>, RecordOf<Name>>;

/** An id that stays the same across retries, so that one form creates one record. */
export function useNewRecordId(): string {
  const client = useClient();
  return useState(() => createRecordId(client))[0];
}

/** Edits `record`, or creates one when `record` is absent. `initialValues` override either. */
export function useRecordForm<Name extends EntityName>(
  entityName: Name,
  record: RecordOf<Name> | null | undefined,
  initialValues?: Draft<ValuesOf<Name>>,
): RecordForm<Name> {
  const client = useClient();
  const id = useNewRecordId();
  // Changes are measured against the record as it was opened, not against a teammate's later edit.
  const [previous] = useState(record);

  const form = useForm({
    group: getEntity(entityName),
    initialValues,
    previous,
    save(validatedValues) {
      const values = validatedValues as ValuesOf<Name>;
      return previous
        ? updateRecord(client, entityName, previous, values)
        : createRecord(client, entityName, { ...values, id });
    },
  });
  return form as RecordForm<Name>;
}
