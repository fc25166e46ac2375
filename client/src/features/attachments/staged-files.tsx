import { formatFileSize } from '@crm/domain/format/file-size';
import { joinDetails } from '@crm/domain/format/labels';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { LocalFile } from '../../data/ports/files.ts';
import { IconButton } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { filterAttachableFiles } from './attach-files.ts';
import { FileSection } from './attachments-section.tsx';
import { Thumbnail } from './thumbnail.tsx';

/** Spread this into the initial values of a form that calls `useStagedFiles`. */
export const NO_STAGED_FILES = { stagedFiles: [] };

interface StagedFiles {
  files: LocalFile[];
  setFiles: (files: LocalFile[]) => void;
}

/** The files of a record that is not saved yet. As a form value, they count as unsaved changes. */
export function useStagedFiles({ control }: { control: Control }): StagedFiles {
  const { field } = useController({ control, name: 'stagedFiles' });
  return { files: field.value as LocalFile[], setFiles: field.onChange };
}

/**
 * Pass `files` to `attachFiles` once the record is saved. A restart loses the unsaved record, so a
 * recovered photo is attached to the event `eventId`.
 */
export function StagedFilesSection({
  title,
  eventId,
  files,
  setFiles,
}: StagedFiles & { title: string; eventId: string }): ReactNode {
  return (
    <FileSection
      title={title}
      recoveryParent={{ parentType: 'event', parentId: eventId }}
      onAdd={(addedFiles) => setFiles([...files, ...filterAttachableFiles(addedFiles)])}
    >
      {files.map((file) => (
        <ListRow
          key={file.content.uri}
          leading={<Thumbnail mimeType={file.mimeType} uri={file.content.uri} />}
          title={file.fileName}
          subtitle={joinDetails(formatFileSize(file.sizeBytes), 'Sent when you save')}
          trailingControl={
            <IconButton
              label={`Remove ${file.fileName}`}
              icon={X}
              onPress={() => setFiles(files.filter((other) => other !== file))}
            />
          }
        />
      ))}
    </FileSection>
  );
}
