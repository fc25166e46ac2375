// Android may end the app to free memory while the camera app is in front.
import type { AttachmentParent } from '@crm/domain/entities/attachment';
import type { LocalFile } from '../ports/files.ts';
import type { Ports } from '../ports/ports.ts';

const OPEN_PICKER_KEY = 'open-picker';

interface OpenPicker {
  parent: AttachmentParent;
  startTimestamp: number;
}

/** Stores `parent` while `openPicker` runs, for `recoverPhotos` to find after a restart. */
export async function runRecoverablePicker(
  { preferences }: Ports,
  parent: AttachmentParent,
  openPicker: () => Promise<LocalFile[]>,
): Promise<LocalFile[]> {
  const picker: OpenPicker = { parent, startTimestamp: Date.now() };
  preferences.setItem(OPEN_PICKER_KEY, JSON.stringify(picker));
  try {
    return await openPicker();
  } finally {
    preferences.setItem(OPEN_PICKER_KEY, '');
  }
}

/** Returns the photos of a picker that was open when the app ended, once; otherwise null. */
export async function recoverPhotos({
  preferences,
  files,
}: Ports): Promise<{ parent: AttachmentParent; photos: LocalFile[] } | null> {
  const storedPicker = preferences.getItem(OPEN_PICKER_KEY);
  if (!storedPicker) return null;
  preferences.setItem(OPEN_PICKER_KEY, '');
  const { parent, startTimestamp } = JSON.parse(storedPicker) as OpenPicker;
  const photos = await files.findPhotosTakenSince(startTimestamp);
  return photos.length > 0 ? { parent, photos } : null;
}
