import type { BillingDocument } from '@crm/domain/queries/document-context';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/card.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatInstant } from '../../ui/date-format.ts';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import type { ScreenView } from './use-document-view.ts';

export function DocumentDetails({
  record,
  view,
}: {
  record: BillingDocument;
  view: ScreenView;
}): ReactNode {
  const today = useToday();
  return (
    <Section title="Details">
      <CardList>
        <DetailRow
          label="For"
          value={view.parentName}
          onPress={() => router.navigate(view.parentPath)}
        />
        {view.addresses.map(({ label, name, details }) => (
          <DetailRow key={label} label={label} value={`${name}\n${details}`.trim()} />
        ))}
        {[...view.facts, ...view.sections].map((text) => (
          <DetailRow key={text.label} {...text} />
        ))}
        {record.mailedAt !== null && (
          <DetailRow label="Last e-mailed" value={formatInstant(record.mailedAt, today)} />
        )}
      </CardList>
    </Section>
  );
}
