import { formatContactName } from '@crm/domain/entities/contact';
import { OPEN_LEAD_STAGES } from '@crm/domain/entities/lead';
import { formatMoney } from '@crm/domain/format/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { NotNull } from 'kysely';
import type { ReactNode } from 'react';
import { useToday } from '../../ui/clock.ts';
import { formatDueDate } from '../../ui/date-format.ts';
import { getDeviceDate, getEndOfDay } from '../../ui/device-time.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { ContactButtons } from '../contacts/contact-buttons.tsx';

type FollowUp = Pick<RecordOf<'leads'>, 'id' | 'title' | 'value' | 'currency'> &
  Pick<RecordOf<'contacts'>, 'firstName' | 'lastName' | 'phone'> & { followUpAt: string };

function listDueFollowUps(db: Reader, today: string, limit: number): Promise<FollowUp[]> {
  return db
    .selectFrom('leads')
    .leftJoin('contacts', 'contacts.id', 'leads.contactId')
    .select([
      'leads.id',
      'title',
      'value',
      'currency',
      'followUpAt',
      'firstName',
      'lastName',
      'phone',
    ])
    .where('stage', 'in', OPEN_LEAD_STAGES)
    .where('followUpAt', '<', getEndOfDay(today))
    .orderBy('followUpAt')
    .limit(limit)
    .$narrowType<{ followUpAt: NotNull }>()
    .execute();
}

function FollowUpRow({ lead, today }: { lead: FollowUp; today: string }): ReactNode {
  const date = getDeviceDate(lead.followUpAt);
  const contactName = formatContactName(lead);
  return (
    <ListRow
      title={lead.title}
      subtitle={
        <>
          <Text variant="secondary" tone={date < today ? 'danger' : undefined}>
            {formatDueDate(date, today)}
          </Text>
          {contactName && ` · ${contactName}`}
          {lead.value > 0 && ` · ${formatMoney(lead.value, lead.currency)}`}
        </>
      }
      trailingControl={
        <ContactButtons name={contactName} addresses={lead} channels={['call', 'message']} />
      }
      onPress={() => openRecord('leads', lead.id)}
    />
  );
}

export function FollowUpsSection(): ReactNode {
  const today = useToday();
  return (
    <ListSection
      title="Follow-ups"
      listRows={listDueFollowUps}
      filter={today}
      renderRow={(lead) => <FollowUpRow lead={lead} today={today} />}
      emptyMessage="No follow-ups are due."
    />
  );
}
