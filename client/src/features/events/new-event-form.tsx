import { event as eventEntity } from '@crm/domain/entities/event';
import { MAX_DAYS_PER_REQUEST } from '@crm/domain/entities/event-day';
import { countDaysBetween } from '@crm/domain/rules/calendar-date';
import { buildEventValues } from '@crm/domain/rules/lead-conversion';
import type { FieldErrors } from '@crm/domain/schema/entity';
import { makeOptional } from '@crm/domain/schema/field';
import { nameField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router, useLocalSearchParams } from 'expo-router';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { ConnectionError } from '../../data/ports/transport.ts';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useForm, useFormValue } from '../../ui/form/use-form.ts';
import { useNewRecordId } from '../../ui/form/use-record-form.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Row } from '../../ui/stack.tsx';
import { pickTemplate, TemplateField } from '../templates/template-field.tsx';
import { createEvent, type NewEventValues } from './create-event.ts';
import { EventFields } from './event-fields.tsx';

const FIELDS = { ...eventEntity.fields, templateId: makeOptional(nameField) };

function checkDates({ templateId, firstDay, lastDay }: NewEventValues): FieldErrors | null {
  if (templateId !== null) {
    return firstDay === null
      ? { firstDay: 'Choose the first day. The template counts its dates from it.' }
      : null;
  }
  if (lastDay === null) return null;
  if (firstDay === null) return { firstDay: 'Choose the first day too.' };
  if (lastDay < firstDay) return { lastDay: 'The last day cannot be before the first.' };
  if (countDaysBetween(firstDay, lastDay) >= MAX_DAYS_PER_REQUEST)
    return { lastDay: 'That is more than a year after the first day.' };
  return null;
}

export function NewEventForm({ lead }: { lead?: RecordOf<'leads'> }): ReactNode {
  const client = useClient();
  const id = useNewRecordId();
  const params = useLocalSearchParams<{ clientContactId?: string; templateId?: string }>();
  // After a lost response the event may already exist, and then its template cannot change.
  const [isTemplateLocked, setIsTemplateLocked] = useState(false);
  const form = useForm({
    group: { fields: FIELDS, check: checkDates },
    initialValues: lead
      ? { ...buildEventValues(lead), leadId: lead.id, firstDay: lead.eventDate }
      : { clientContactId: params.clientContactId, templateId: params.templateId },
    save: (values) =>
      createEvent(client, { ...values, id }).catch((error: unknown) => {
        if (error instanceof ConnectionError) setIsTemplateLocked(true);
        throw error;
      }),
  });
  const hasTemplate = useFormValue(form, 'templateId') !== null;
  const currency = useFormValue(form, 'currency');

  return (
    <FormScreen
      title={lead ? 'Convert to event' : 'New event'}
      form={form}
      submitLabel="Create event"
      backPath={lead ? `/leads/${lead.id}` : '/events'}
      onSaved={(event) => router.replace(`/events/${event.id}`)}
    >
      {hasTemplate ? (
        <TemplateField
          form={form}
          name="templateId"
          label="Template"
          eventCurrency={currency}
          isDisabled={isTemplateLocked}
        />
      ) : (
        <Row>
          <Button
            label="Use template"
            icon={LayoutTemplate}
            isDisabled={isTemplateLocked}
            onPress={() =>
              pickTemplate(null, (templateId) => form.setValue('templateId', templateId))
            }
          />
        </Row>
      )}
      <TextField form={form} name="name" label="Event name" autoFocus={!lead} />
      <DateField form={form} name="firstDay" label="First day" isClearable />
      {!hasTemplate && (
        <DateField
          form={form}
          name="lastDay"
          label="Last day"
          hint="Leave it empty for a one-day event."
          isClearable
        />
      )}
      <EventFields form={form} />
    </FormScreen>
  );
}

export function ConvertLeadScreen(): ReactNode {
  return <RecordLoader entityName="leads">{(lead) => <NewEventForm lead={lead} />}</RecordLoader>;
}
