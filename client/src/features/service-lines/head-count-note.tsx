import { formatNumber } from '@crm/domain/format/count';
import {
  type CountedFunction,
  getHeadCount,
  hasAnswers,
  listCountedFunctions,
} from '@crm/domain/queries/head-counts';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useClient, useSyncState } from '../../data/client-context.tsx';
import { isInitialSync } from '../../data/sync-loop.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { updateRecord } from '../../data/writes.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

export function describeHeadCount(eventFunction: CountedFunction): string {
  const { title, counts } = eventFunction;
  const headCount = formatNumber(getHeadCount(eventFunction));
  if (!hasAnswers(eventFunction)) return `${headCount} planned for ${title}`;
  const pending = counts.pending > 0 ? `, ${formatNumber(counts.pending)} pending` : '';
  return `${headCount} coming to ${title}${pending}`;
}

/** Compares a line's quantity with the head count that it is tied to. */
export function HeadCountNote({ line }: { line: RecordOf<'event-services'> }): ReactNode {
  const client = useClient();
  // During an initial sync the copy lacks guests, so the count would be too low.
  const isSyncing = useSyncState(isInitialSync);
  const functions = useLiveQuery(listCountedFunctions, line.eventId);
  const eventFunction = functions?.find(({ id }) => id === line.headCountFunctionId);
  if (!eventFunction || isSyncing) return null;
  const qty = getHeadCount(eventFunction);
  const isEqual = qty === line.qty;

  return (
    <Row gap={12} style={{ paddingHorizontal: 12, paddingBottom: 10 }}>
      <Text variant="secondary" tone={isEqual ? 'muted' : 'warning'} style={{ flexShrink: 1 }}>
        {`${isEqual ? 'Matches' : 'Differs from'} the head count: ${describeHeadCount(eventFunction)}`}
      </Text>
      {!isEqual && qty > 0 && (
        <Button
          label={`Update to ${formatNumber(qty)}`}
          accessibilityLabel={`Update to ${formatNumber(qty)}: ${line.name}`}
          needsConnection
          onPress={() => updateRecord(client, 'event-services', line, { qty })}
        />
      )}
    </Row>
  );
}
