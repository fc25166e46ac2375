import type { AttachmentParent } from '@crm/domain/entities/attachment';
import {
  assertAttachable,
  ATTACHMENT_MIME_TYPES,
  resolveMimeType,
} from '@crm/domain/rules/attachment-files';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { Linking } from 'react-native';
import { runRecoverablePicker } from '../../data/attachments/photo-recovery.ts';
import type { Client } from '../../data/client.ts';
import type { Files, LocalFile } from '../../data/ports/files.ts';
import { createRecordId } from '../../data/writes.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { describeError } from '../../ui/toast.tsx';
import { showRefusedFiles } from './refused-files-dialog.tsx';

const SOURCE_OPTIONS = [
  { value: 'camera', label: 'Take a photo', icon: Camera },
  { value: 'library', label: 'Choose photos', icon: Images },
  { value: 'documents', label: 'Choose documents', icon: FolderOpen },
] as const;

async function takePhoto(files: Files): Promise<LocalFile[]> {
  const photos = await files.takePhoto();
  if (photos !== 'denied') return photos;
  const opensSettings = await confirmAction({
    title: 'The camera is turned off for this app',
    message: 'Allow it in Settings to take photos here. You can still choose photos and documents.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (opensSettings) await Linking.openSettings();
  return [];
}

/** Asks for the source where the device has several, then opens its picker. */
export async function pickFiles(files: Files): Promise<LocalFile[]> {
  if (files.hasPhotoPickers) {
    const source = await chooseOption({ title: 'Attach a file', options: SOURCE_OPTIONS });
    if (!source) return [];
    if (source.value === 'camera') return takePhoto(files);
    if (source.value === 'library') return files.pickPhotos();
  }
  return files.pickDocuments({ mimeTypes: ATTACHMENT_MIME_TYPES, allowsMultiple: true });
}

/** If the system ends the app while the camera is open, the photo is attached to `recoveryParent`. */
export function pickAttachments(
  { ports }: Client,
  recoveryParent: AttachmentParent,
): Promise<LocalFile[]> {
  return runRecoverablePicker(ports, recoveryParent, () => pickFiles(ports.files));
}

/** Like `pickAttachments`, but opens the camera without asking where the device has one. */
export function captureAttachments(
  { ports }: Client,
  recoveryParent: AttachmentParent,
): Promise<LocalFile[]> {
  const openPicker = ports.files.hasPhotoPickers ? takePhoto : pickFiles;
  return runRecoverablePicker(ports, recoveryParent, () => openPicker(ports.files));
}

/** Returns the files that can be attached, and tells the user why each other one cannot. */
export function filterAttachableFiles(pickedFiles: LocalFile[]): LocalFile[] {
  const attachableFiles: LocalFile[] = [];
  const refusals: string[] = [];
  for (const pickedFile of pickedFiles) {
    const file = { ...pickedFile, mimeType: resolveMimeType(pickedFile) };
    try {
      assertAttachable(file);
      attachableFiles.push(file);
    } catch (error) {
      refusals.push(describeError(error));
    }
  }
  if (refusals.length > 0) showRefusedFiles(refusals);
  return attachableFiles;
}

export async function attachFiles(
  client: Client,
  parent: AttachmentParent,
  files: LocalFile[],
): Promise<void> {
  for (const { content, ...description } of filterAttachableFiles(files)) {
    await client.uploads.addUpload(
      { ...parent, ...description, id: createRecordId(client) },
      content,
    );
  }
}

export function createAttachAction(client: Client, parent: AttachmentParent): IconAction {
  return {
    label: 'Attach a file',
    icon: Paperclip,
    needsConnection: true,
    onPress: async () => attachFiles(client, parent, await pickAttachments(client, parent)),
  };
}
