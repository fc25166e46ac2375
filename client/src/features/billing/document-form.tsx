import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import { getEntity, type RecordOf, type ValuesOf } from '@crm/domain/schema/registry';
import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import type { Draft } from '../../ui/form/use-form.ts';
import { type RecordForm, useRecordForm } from '../../ui/form/use-record-form.ts';
import { LinesField } from './lines/lines-field.tsx';

interface DocumentFormProps<Name extends DocumentEntityName> {
  entityName: Name;
  record: RecordOf<Name> | null;
  /** Used when there is no `record`. */
  initialValues?: Draft<ValuesOf<Name>>;
  currency: string;
  backPath: string;
  renderDateField: (form: RecordForm<Name>) => ReactNode;
}

export function DocumentForm<Name extends DocumentEntityName>({
  entityName,
  record,
  initialValues,
  currency,
  backPath,
  renderDateField,
}: DocumentFormProps<Name>): ReactNode {
  const form = useRecordForm(entityName, record, record ? undefined : initialValues);
  // If a teammate issues the draft meanwhile, the form stays open and saving explains the refusal.
  const [openedRecord] = useState(record);
  if (openedRecord && openedRecord.status !== 'draft')
    return <Redirect href={`/${entityName}/${openedRecord.id}`} />;
  return (
    <FormScreen
      title={`${record ? 'Edit' : 'New'} ${getEntity(entityName).label.singular}`}
      form={form}
      backPath={backPath}
      submitLabel="Save draft"
      onSaved={record ? undefined : ({ id }): void => router.replace(`/${entityName}/${id}`)}
    >
      <TextField form={form} name="title" label="Title" hint="Your client sees this." />
      <LinesField form={form} currency={currency} />
      {renderDateField(form)}
      <TextField form={form} name="terms" label="Terms" kind="notes" />
    </FormScreen>
  );
}
