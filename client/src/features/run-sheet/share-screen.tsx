import { listDistinct } from '@crm/domain/collections';
import { listRunSheet } from '@crm/domain/queries/run-sheet';
import { listCues } from '@crm/domain/rules/run-sheet';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useRecord } from '../../data/record-queries.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { downloadExport } from '../../ui/dialogs/download-export.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { LinkCard } from '../links/link-card.tsx';
import { useSharedLinks } from '../links/shared-links.ts';

/** Without `vendorId`, the section shares the whole run sheet. */
function RecipientSection({
  event,
  vendorId,
}: {
  event: RecordOf<'events'>;
  vendorId?: string;
}): ReactNode {
  const client = useClient();
  const vendor = useRecord('vendors', vendorId);
  if (vendorId && !vendor) return null;
  const path = `/v1/events/${event.id}/run-sheet/pdf${vendor ? `?vendorId=${vendor.id}` : ''}`;
  const fileName = `Run sheet${vendor ? ` for ${vendor.name}` : ''} – ${event.name}.pdf`;
  return (
    <Section
      title={vendor?.name ?? 'Whole run sheet'}
      action={{
        label: 'PDF',
        needsConnection: true,
        onPress: () => downloadExport(client, fileName, () => ({ path })),
      }}
    >
      <LinkCard
        subject={{ kind: 'run-sheet', targetId: event.id, vendorId }}
        description={vendor ? "Shows only this vendor's cues." : 'Shows every cue and who does it.'}
      />
    </Section>
  );
}

function ShareRunSheet({ event }: { event: RecordOf<'events'> }): ReactNode {
  const functions = useLiveQuery(listRunSheet, event.id, event.timeZone) ?? [];
  const { data } = useSharedLinks({ kind: 'run-sheet', targetId: event.id });
  // A vendor who has a link but no longer any cues stays listed, so that it can be withdrawn.
  const vendorIds = listDistinct(
    [...listCues(functions), ...(data?.items ?? [])].map(({ vendorId }) => vendorId),
  );
  return (
    <Screen
      title="Share run sheet"
      overline={event.name}
      backPath={`/events/${event.id}/run-sheet`}
    >
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <Text tone="muted">
          A link opens without an account and follows your changes. Links and PDFs never show costs
          or notes.
        </Text>
        <RecipientSection event={event} />
        {vendorIds.map((vendorId) => (
          <RecipientSection key={vendorId} event={event} vendorId={vendorId} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function ShareRunSheetScreen(): ReactNode {
  return (
    <RecordLoader entityName="events">{(event) => <ShareRunSheet event={event} />}</RecordLoader>
  );
}
