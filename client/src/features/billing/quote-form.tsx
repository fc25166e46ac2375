import { addDays } from '@crm/domain/rules/calendar-date';
import type { ValuesOf } from '@crm/domain/schema/registry';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { DateField } from '../../ui/form/date-time-field.tsx';
import type { Draft } from '../../ui/form/use-form.ts';
import type { RecordForm } from '../../ui/form/use-record-form.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { DocumentForm } from './document-form.tsx';

const DEFAULT_VALIDITY_DAYS = 30;

function renderValidityField(form: RecordForm<'quotes'>): ReactNode {
  return <DateField form={form} name="validUntil" label="Valid until" isClearable />;
}

interface NewQuoteFormProps {
  parentValues: Draft<ValuesOf<'quotes'>>;
  currency: string;
  backPath: string;
}

function NewQuoteForm({ parentValues, ...formProps }: NewQuoteFormProps): ReactNode {
  const terms = useViewer().workspace.defaultTerms;
  const validUntil = addDays(useWorkspaceToday(), DEFAULT_VALIDITY_DAYS);
  return (
    <DocumentForm
      {...formProps}
      entityName="quotes"
      record={null}
      initialValues={{ ...parentValues, lines: [], terms, validUntil }}
      renderDateField={renderValidityField}
    />
  );
}

export function NewQuoteScreen(): ReactNode {
  const { leadId, eventId } = useLocalSearchParams<{ leadId?: string; eventId?: string }>();
  return leadId ? (
    <RecordLoader entityName="leads" id={leadId}>
      {({ title, currency }) => (
        <NewQuoteForm
          parentValues={{ leadId, title }}
          currency={currency}
          backPath={`/leads/${leadId}`}
        />
      )}
    </RecordLoader>
  ) : (
    <RecordLoader entityName="events" id={eventId}>
      {({ id, name, currency }) => (
        <NewQuoteForm
          parentValues={{ eventId, title: name }}
          currency={currency}
          backPath={`/events/${id}?tab=billing`}
        />
      )}
    </RecordLoader>
  );
}

export function EditQuoteScreen(): ReactNode {
  return (
    <RecordLoader entityName="quotes">
      {(quote) => (
        <DocumentForm
          entityName="quotes"
          record={quote}
          currency={quote.currency}
          backPath={`/quotes/${quote.id}`}
          renderDateField={renderValidityField}
        />
      )}
    </RecordLoader>
  );
}
