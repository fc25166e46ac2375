import type { Client } from '../../../data/client.ts';
import { sendBatch } from '../../../data/writes.ts';
import { showToast } from '../../../ui/toast.tsx';
import type { DuplicatePair } from './duplicate-queries.ts';

function setPairDistinct(
  client: Client,
  { older, newer }: DuplicatePair,
  isDistinct: boolean,
): Promise<void> {
  return sendBatch(
    client,
    [older, newer].map(({ id, distinctContactIds: previousIds }) => {
      const otherId = id === older.id ? newer.id : older.id;
      const distinctContactIds = isDistinct ? [...(previousIds ?? []), otherId] : previousIds;
      return { action: 'update', entity: 'contacts', id, values: { distinctContactIds } };
    }),
  );
}

/** Removes `pair` from the duplicates of the whole team. */
export async function dismissPair(client: Client, pair: DuplicatePair): Promise<void> {
  await setPairDistinct(client, pair, true);
  showToast('Kept as two people.', {
    label: 'Undo',
    onPress: () => setPairDistinct(client, pair, false),
  });
}
