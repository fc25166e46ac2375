import { listCountedFunctions } from '@crm/domain/queries/head-counts';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import type { RecordForm } from '../../ui/form/use-record-form.ts';
import { describeHeadCount } from './head-count-note.tsx';

interface HeadCountFieldProps {
  form: RecordForm<'event-services'>;
  eventId: string;
}

/** Hidden while the event has no functions. */
export function HeadCountField({ form, eventId }: HeadCountFieldProps): ReactNode {
  const functions = useLiveQuery(listCountedFunctions, eventId) ?? [];
  if (functions.length === 0) return null;
  const options = functions.map((eventFunction) => ({
    value: eventFunction.id,
    label: eventFunction.title,
    description: describeHeadCount(eventFunction),
  }));
  return (
    <ChoiceField
      form={form}
      name="headCountFunctionId"
      label="Tied to the head count of"
      hint="The line tells you when its quantity differs."
      options={[{ value: null, label: 'No function' }, ...options]}
    />
  );
}
