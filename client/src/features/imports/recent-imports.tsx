import type { ImportSummary } from '@crm/domain/api/imports';
import { joinDetails } from '@crm/domain/format/labels';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useServerQuery } from '../../data/use-server-query.ts';
import { Button } from '../../ui/button.tsx';
import { CardList } from '../../ui/card.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatInstant } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { confirmAndUndoImport, formatRecordCount, type ImportTarget } from './import-requests.ts';

export function RecentImports({
  target: { entityName, scope },
}: {
  target: ImportTarget;
}): ReactNode {
  const client = useClient();
  const today = useToday();
  const query = new URLSearchParams({ entity: entityName, ...scope });
  const { data, reload } = useServerQuery<{ items: ImportSummary[] }>(
    `/v1/imports?${query.toString()}`,
  );
  if (!data || data.items.length === 0) return null;

  async function undoImport(id: string): Promise<void> {
    if (await confirmAndUndoImport(client, entityName, id)) await reload();
  }

  return (
    <Section title="Your recent imports">
      <CardList>
        {data.items.map(({ id, fileName, createdAt, recordCount }) => (
          <ListRow
            key={id}
            title={formatRecordCount(recordCount, entityName)}
            subtitle={joinDetails(fileName, formatInstant(createdAt, today))}
            trailingControl={
              <Button
                label="Undo"
                accessibilityLabel={`Undo: ${fileName}`}
                variant="text"
                needsConnection
                onPress={() => undoImport(id)}
              />
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
