import { sumBy } from '@crm/domain/collections';
import { formatCount } from '@crm/domain/format/count';
import { formatFileSize } from '@crm/domain/format/file-size';
import type { RecordOf } from '@crm/domain/schema/registry';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { isApiError } from '../../data/api.ts';
import type { AttachmentCache } from '../../data/attachments/attachment-cache.ts';
import { getStoredName } from '../../data/attachments/stored-files.ts';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { Bar } from '../../ui/bar.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { type Attachment, listRelatedAttachments } from './attachment-queries.ts';

async function storeAttachments(cache: AttachmentCache, attachments: Attachment[]): Promise<void> {
  for (const attachment of attachments) {
    // A file that a teammate has just deleted must not stop the rest.
    await cache.loadFile(attachment).catch((error: unknown) => {
      if (!isApiError(error, 'not_found')) throw error;
    });
  }
}

export function KeepForTheDay({ event }: { event: RecordOf<'events'> }): ReactNode {
  const { attachmentCache } = useClient();
  const storedNames = useStore(attachmentCache.store, (state) => state.storedNames);
  const attachments = useLiveQuery(listRelatedAttachments, event.id, event.leadId);
  const [isStoring, setIsStoring] = useState(false);
  if (!attachments?.length) return null;

  const missing = attachments.filter((attachment) => !storedNames.has(getStoredName(attachment)));
  if (missing.length === 0) {
    return (
      <Card>
        <ListRow
          icon={CircleCheck}
          title="Kept for the day"
          subtitle="The files of this event, its lead, tasks and expenses open without signal."
        />
      </Card>
    );
  }

  function storeMissingFiles(): Promise<void> {
    setIsStoring(true);
    return storeAttachments(attachmentCache, missing).finally(() => setIsStoring(false));
  }

  const missingSize = formatFileSize(sumBy(missing, ({ sizeBytes }) => sizeBytes));
  return (
    <Card isPadded style={{ gap: 12 }}>
      <Row gap={12} style={{ flexWrap: 'wrap' }}>
        <Text variant="secondary" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
          Store {formatCount(missing.length, 'file')} ({missingSize}) to open without signal.
        </Text>
        <Button
          label="Keep for the day"
          icon={CloudDownload}
          needsConnection
          isLoading={isStoring}
          isDisabled={isStoring}
          onPress={storeMissingFiles}
        />
      </Row>
      {isStoring && <Bar fraction={1 - missing.length / attachments.length} />}
    </Card>
  );
}
