import { joinDetails } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import { canWrite } from '@crm/domain/rules/permissions';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useSyncState } from '../../data/client-context.tsx';
import { isInitialSync } from '../../data/sync-loop.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { useViewer } from '../../data/viewer.ts';
import { CardList } from '../../ui/card.tsx';
import { DetailRow, ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createEditAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { Section, SectionColumns } from '../../ui/section.tsx';
import { StatRow, StatTile } from '../../ui/stat-tile.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { EmailRow, PhoneRow } from '../contacts/address-row.tsx';
import { EventStatusBadge } from '../events/event-status-badge.tsx';
import { formatEventDates } from '../events/format-event-dates.ts';
import { PayablesSection } from '../payments/payables-section.tsx';
import { listPaidTotals, listVendorEvents, type VendorEvent } from './vendor-queries.ts';

function PaidTotals({ vendorId }: { vendorId: string }): ReactNode {
  const { workspace } = useViewer();
  const isSyncing = useSyncState(isInitialSync);
  const totals = useLiveQuery(listPaidTotals, vendorId);
  if (!totals) return null;
  const visibleTotals = totals.length > 0 ? totals : [{ currency: workspace.currency, amount: 0 }];
  return (
    <StatRow>
      {visibleTotals.map(({ currency, amount }) => (
        <StatTile
          key={currency}
          label={joinDetails(`Paid in ${currency}`, isSyncing && 'still syncing')}
          value={formatMoney(amount, currency)}
        />
      ))}
    </StatRow>
  );
}

function VendorEventRow({ event }: { event: VendorEvent }): ReactNode {
  const { paidAmount, currency } = event;
  return (
    <ListRow
      title={event.name}
      subtitle={joinDetails(
        formatEventDates(event),
        paidAmount ? `${formatMoney(paidAmount, currency)} paid` : 'Nothing paid',
      )}
      trailing={<EventStatusBadge status={event.status} />}
      onPress={() => openRecord('events', event.id)}
    />
  );
}

function VendorView({ vendor }: { vendor: RecordOf<'vendors'> }): ReactNode {
  const { id, name, category, phone, email } = vendor;
  const isEditable = canWrite(useViewer().member, 'vendors');
  const deleteAction = useDeleteAction({
    entityName: 'vendors',
    record: vendor,
    onDeleted: () => goBack('/vendors'),
  });

  return (
    <Screen
      title={name}
      subtitle="Vendor"
      backPath="/vendors"
      actions={[isEditable && createEditAction('vendors', id)]}
      menuActions={[deleteAction]}
    >
      <ScrollBody>
        <PaidTotals vendorId={id} />
        <PayablesSection title="Still to pay" filter={{ vendorId: id }} />
        <SectionColumns>
          <Section title="Details">
            <CardList>
              <DetailRow label="Category" value={category} />
              {phone !== null && <PhoneRow name={name} phone={phone} />}
              {email !== null && <EmailRow name={name} email={email} />}
            </CardList>
          </Section>
          <ListSection
            title="Events"
            listRows={listVendorEvents}
            filter={id}
            renderRow={(event) => <VendorEventRow event={event} />}
            emptyMessage="Choose this vendor on an event's service or expense, and the event appears here."
          />
        </SectionColumns>
      </ScrollBody>
    </Screen>
  );
}

export function VendorScreen(): ReactNode {
  return (
    <RecordLoader entityName="vendors">{(vendor) => <VendorView vendor={vendor} />}</RecordLoader>
  );
}
