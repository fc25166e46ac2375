import { addDays } from '@crm/domain/rules/calendar-date';
import type { ReactNode } from 'react';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { EventChildLoader } from '../events/event-child-loader.tsx';
import { DocumentForm } from './document-form.tsx';

export const DEFAULT_PAYMENT_DAYS = 14;

export function InvoiceFormScreen(): ReactNode {
  const dueOn = addDays(useWorkspaceToday(), DEFAULT_PAYMENT_DAYS);
  return (
    <EventChildLoader entityName="invoices">
      {(event, invoice) => (
        <DocumentForm
          entityName="invoices"
          record={invoice}
          initialValues={{ eventId: event.id, title: event.name, lines: [], dueOn }}
          currency={event.currency}
          backPath={invoice ? `/invoices/${invoice.id}` : `/events/${event.id}?tab=billing`}
          renderDateField={(form) => <DateField form={form} name="dueOn" label="Due date" />}
        />
      )}
    </EventChildLoader>
  );
}
