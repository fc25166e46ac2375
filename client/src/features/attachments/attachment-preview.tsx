import { formatPercent } from '@crm/domain/format/count';
import { getFileKind } from '@crm/domain/rules/attachment-files';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useClient, useIsOnline } from '../../data/client-context.tsx';
import { ConnectionError } from '../../data/ports/transport.ts';
import { Bar } from '../../ui/bar.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { describeError } from '../../ui/toast.tsx';
import type { Attachment } from './attachment-queries.ts';
import { getFileAppearance } from './thumbnail.tsx';

const RETRY_DELAY_MS = 2000;

interface Props {
  attachment: Attachment;
}

export function DownloadProgress({ attachment }: Props): ReactNode {
  const { store } = useClient().attachmentCache;
  const progress = useStore(store, (state) => state.progressById[attachment.id]);
  if (progress === undefined) return null;
  return (
    <Column gap={8} style={{ width: 240, alignSelf: 'center', paddingVertical: 40 }}>
      <Text tone="muted" isTabular>
        Downloading… {formatPercent(progress)}
      </Text>
      <Bar fraction={progress} />
    </Column>
  );
}

function EmbeddedFile({ attachment, onError }: Props & { onError: () => void }): ReactNode {
  const { attachmentCache, ports } = useClient();
  const { fileViewers } = ports;
  const isOnline = useIsOnline();
  const {
    data: content,
    error,
    refetch,
  } = useQuery({
    queryKey: ['attachment-file', attachment.id],
    queryFn: () => attachmentCache.loadFile(attachment),
    refetchInterval: ({ state }) =>
      isOnline && state.error instanceof ConnectionError && RETRY_DELAY_MS,
    throwOnError: false,
  });

  if (error) {
    return (
      <EmptyState
        icon={CloudDownload}
        title="This file is not on this device yet"
        message={isOnline ? describeError(error) : 'It will open as soon as you are back online.'}
        actions={[isOnline && { label: 'Try again', onPress: () => refetch() }]}
      />
    );
  }
  if (!content) return null;
  if (getFileKind(attachment.mimeType) === 'pdf')
    return <fileViewers.PdfView content={content} label={attachment.fileName} onError={onError} />;
  return (
    <fileViewers.ZoomView>
      <Image
        source={{ uri: content.uri }}
        accessible
        accessibilityLabel={attachment.fileName}
        contentFit="contain"
        cachePolicy="memory"
        onError={onError}
        style={{ flex: 1 }}
      />
    </fileViewers.ZoomView>
  );
}

export function AttachmentPreview({ attachment }: Props): ReactNode {
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const kind = getFileKind(attachment.mimeType);
  if ((kind === 'image' || kind === 'pdf') && !hasPreviewFailed)
    return <EmbeddedFile attachment={attachment} onError={() => setHasPreviewFailed(true)} />;
  return (
    <EmptyState
      icon={getFileAppearance(attachment.mimeType).icon}
      title="This file has no preview"
      message="Download or share it to open it in another app."
    />
  );
}
