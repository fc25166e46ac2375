import { MEGABYTE } from '@crm/domain/format/file-size';
import { type FileKind, getFileKind } from '@crm/domain/rules/attachment-files';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getStoredName } from '../../data/attachments/stored-files.ts';
import { useClient, useIsOnline } from '../../data/client-context.tsx';
import { RADIUS, type Tone, useAppTheme } from '../../ui/theme.ts';
import type { Attachment } from './attachment-queries.ts';

/** A larger image gets its thumbnail once it has been opened, to save mobile data. */
const MAX_AUTOMATIC_DOWNLOAD_BYTES = 5 * MEGABYTE;

const APPEARANCE_BY_KIND: Record<FileKind, { icon: LucideIcon; tone: Tone }> = {
  image: { icon: FileImage, tone: 'neutral' },
  pdf: { icon: FileText, tone: 'accent' },
  document: { icon: FileText, tone: 'info' },
  spreadsheet: { icon: FileSpreadsheet, tone: 'success' },
  presentation: { icon: Presentation, tone: 'warning' },
};

export function getFileAppearance(mimeType: string): { icon: LucideIcon; tone: Tone } {
  return APPEARANCE_BY_KIND[getFileKind(mimeType) ?? 'document'];
}

export function useIsStored(attachment: Attachment): boolean {
  const name = getStoredName(attachment);
  return useStore(useClient().attachmentCache.store, (state) => state.storedNames.has(name));
}

/** An image's preview when `uri` is known; otherwise the icon of the file's kind. */
export function Thumbnail({ mimeType, uri }: { mimeType: string; uri?: string }): ReactNode {
  const { icon: Icon, tone } = getFileAppearance(mimeType);
  const { background, text } = useAppTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: background }]}>
      <Icon size={22} color={text} />
      {uri !== undefined && getFileKind(mimeType) === 'image' && (
        // A disk cache would keep a copy after signing out.
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function AttachmentThumbnail({ attachment }: { attachment: Attachment }): ReactNode {
  const { attachmentCache } = useClient();
  const isStored = useIsStored(attachment);
  const canDownload = useIsOnline() && attachment.sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES;
  const { data: content } = useQuery({
    queryKey: ['attachment-thumbnail', attachment.id],
    queryFn: ({ signal }) => attachmentCache.loadFileInBackground(attachment, signal),
    enabled: getFileKind(attachment.mimeType) === 'image' && (isStored || canDownload),
    throwOnError: false,
  });
  return <Thumbnail mimeType={attachment.mimeType} uri={content?.uri} />;
}

const styles = StyleSheet.create({
  frame: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
