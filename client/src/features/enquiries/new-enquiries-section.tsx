import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { formatDate } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { openRecord } from '../../ui/navigation.ts';

type Lead = RecordOf<'leads'>;

const INITIAL_ENQUIRY_COUNT = 3;

/** Only the enquiry form creates leads without a `createdBy`. */
function listNewEnquiries(db: Reader, _filter: null, limit: number): Promise<Lead[]> {
  return db
    .selectFrom('leads')
    .selectAll()
    .where('stage', '=', 'new')
    .where('createdBy', 'is', null)
    .orderBy('updatedAt', 'desc')
    .limit(limit)
    .execute();
}

/** Renders nothing for any other lead. */
export function NewEnquiryBadge({ lead }: { lead: Lead }): ReactNode {
  const isNewEnquiry = lead.stage === 'new' && lead.createdBy === null;
  return isNewEnquiry && <Badge label="Enquiry" tone="primary" />;
}

function EnquiryRow({ lead }: { lead: Lead }): ReactNode {
  const { eventDate, guestCount, value, currency } = lead;
  return (
    <ListRow
      title={lead.title}
      subtitle={joinDetails(
        eventDate !== null && formatDate(eventDate),
        guestCount !== null && formatCount(guestCount, 'guest'),
        value > 0 && formatMoney(value, currency),
      )}
      trailing={<NewEnquiryBadge lead={lead} />}
      onPress={() => openRecord('leads', lead.id)}
    />
  );
}

export function NewEnquiriesSection(): ReactNode {
  return (
    <ListSection
      title="New enquiries"
      listRows={listNewEnquiries}
      filter={null}
      initialRowCount={INITIAL_ENQUIRY_COUNT}
      renderRow={(lead) => <EnquiryRow lead={lead} />}
    />
  );
}
