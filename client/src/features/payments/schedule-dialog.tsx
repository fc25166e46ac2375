import {
  instalmentPercentField,
  type InvoiceSchedule,
  leavesBalance,
  NO_BALANCE_MESSAGE,
} from '@crm/domain/api/invoice-schedule';
import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import { formatExactMoney } from '@crm/domain/format/money';
import { addDays, countDaysBetween } from '@crm/domain/rules/calendar-date';
import { buildInvoiceSchedule } from '@crm/domain/rules/invoice-schedule';
import { computeTotals } from '@crm/domain/rules/totals';
import type { BillingLines } from '@crm/domain/rules/uninvoiced-lines';
import type { FieldErrors, Values } from '@crm/domain/schema/entity';
import { makeOptional } from '@crm/domain/schema/field';
import { dateField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { Button } from '../../ui/button.tsx';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { DateField } from '../../ui/form/date-time-field.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { QuantityField } from '../../ui/form/number-field.tsx';
import { useForm, useFormValue } from '../../ui/form/use-form.ts';
import { useNewRecordId } from '../../ui/form/use-record-form.ts';
import { openRecord } from '../../ui/navigation.ts';
import { Row } from '../../ui/stack.tsx';
import { DEFAULT_PAYMENT_DAYS } from '../billing/invoice-form.tsx';
import { createDraftInvoices } from './draft-invoices.ts';

const DEFAULT_DEPOSIT_PERCENT = 30;

const fields = {
  depositPercent: instalmentPercentField,
  depositDueOn: dateField,
  secondPercent: makeOptional(instalmentPercentField),
  secondDueOn: dateField,
  dueOn: dateField,
};

type ScheduleValues = Values<typeof fields>;

function listInstalments(values: ScheduleValues): InvoiceSchedule['instalments'] {
  const deposit = { percent: values.depositPercent, dueOn: values.depositDueOn };
  if (values.secondPercent === null) return [deposit];
  return [deposit, { percent: values.secondPercent, dueOn: values.secondDueOn }];
}

function checkSchedule(values: ScheduleValues): FieldErrors | null {
  const percents = listInstalments(values).map(({ percent }) => percent);
  return leavesBalance(percents) ? null : { depositPercent: NO_BALANCE_MESSAGE };
}

/** One payment term before the event; if that is past, its first day, or else one term from today. */
function getDefaultDueDate(firstDay: string | null, today: string): string {
  const dates = firstDay ? [addDays(firstDay, -DEFAULT_PAYMENT_DAYS), firstDay] : [];
  return dates.find((date) => date > today) ?? addDays(today, DEFAULT_PAYMENT_DAYS);
}

interface ScheduleDialogProps {
  event: RecordOf<'events'>;
  billing: BillingLines;
  onClose: (depositInvoiceId: string | null) => void;
}

function ScheduleDialog({ event, billing, onClose }: ScheduleDialogProps): ReactNode {
  const client = useClient();
  const today = useWorkspaceToday();
  const id = useNewRecordId();
  const [hasSecondPart, setHasSecondPart] = useState(false);
  const defaultDueOn = getDefaultDueDate(event.firstDay, today);
  const form = useForm({
    group: { fields, check: checkSchedule },
    initialValues: {
      depositPercent: DEFAULT_DEPOSIT_PERCENT,
      depositDueOn: today,
      secondDueOn: addDays(today, Math.round(countDaysBetween(today, defaultDueOn) / 2)),
      dueOn: defaultDueOn,
    },
    save: (values) =>
      createDraftInvoices(client, event.id, {
        id,
        dueOn: values.dueOn,
        instalments: listInstalments(values),
      }),
  });
  const dueOn = useFormValue(form, 'dueOn');
  const percents = [
    useFormValue(form, 'depositPercent') ?? 0,
    useFormValue(form, 'secondPercent') ?? 0,
  ];
  const isSplittable = percents.every((percent) => percent >= 0) && leavesBalance(percents);
  const [depositTotal, secondTotal, finalTotal] = (
    isSplittable ? buildInvoiceSchedule(billing, percents) : []
  ).map((lines) => formatExactMoney(computeTotals(lines).total, event.currency));
  const daysBeforeEvent = dueOn && event.firstDay ? countDaysBetween(dueOn, event.firstDay) : 0;

  return (
    <FormDialog
      title="Payment schedule"
      form={form}
      submitLabel="Create invoices"
      onClose={onClose}
    >
      <FieldRow>
        <QuantityField form={form} name="depositPercent" label="Deposit (%)" hint={depositTotal} />
        <DateField form={form} name="depositDueOn" label="Deposit due on" />
      </FieldRow>
      {hasSecondPart ? (
        <FieldRow>
          <QuantityField
            form={form}
            name="secondPercent"
            label="Second part (%)"
            hint={secondTotal}
            autoFocus
          />
          <DateField form={form} name="secondDueOn" label="Second part due on" />
        </FieldRow>
      ) : (
        <Row>
          <Button
            label="Add a part in between"
            variant="text"
            onPress={() => setHasSecondPart(true)}
          />
        </Row>
      )}
      <DateField
        form={form}
        name="dueOn"
        label="The rest due on"
        hint={joinDetails(
          finalTotal,
          daysBeforeEvent > 0 && `${formatCount(daysBeforeEvent, 'day')} before the event`,
        )}
      />
    </FormDialog>
  );
}

export async function openScheduleDialog(
  event: RecordOf<'events'>,
  billing: BillingLines,
): Promise<void> {
  const depositInvoiceId = await openDialog<string>((close) => (
    <ScheduleDialog event={event} billing={billing} onClose={close} />
  ));
  if (depositInvoiceId) openRecord('invoices', depositInvoiceId);
}
