import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {
  type DocumentRequest,
  type LocalFile,
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_SIDE_PIXELS,
  toJpegName,
  UNKNOWN_MIME_TYPE,
} from '../../data/ports/files.ts';

/** Where expo-image-picker has the camera write, inside the cache directory. */
export const IMAGE_PICKER_DIRECTORY_NAME = 'ImagePicker';

type Photo = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'fileName'>;

/** The pickers do not always report a size, so the file itself is measured. */
function toLocalFile(uri: string, fileName: string, mimeType: string): LocalFile {
  return { fileName, mimeType, sizeBytes: new File(uri).size, content: { uri } };
}

export async function pickDocuments({
  mimeTypes,
  allowsMultiple = false,
}: DocumentRequest): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple });
  return (assets ?? []).map(({ uri, name, mimeType }) =>
    toLocalFile(uri, name, mimeType ?? UNKNOWN_MIME_TYPE),
  );
}

/** One at a time, because each decoded photo takes tens of megabytes. */
async function encodePhotos({ assets }: { assets: Photo[] | null }): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  for (const asset of assets ?? []) {
    const context = ImageManipulator.manipulate(asset.uri, {
      maxWidth: PHOTO_MAX_SIDE_PIXELS,
      maxHeight: PHOTO_MAX_SIDE_PIXELS,
    });
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    context.release();
    image.release();
    photos.push(toLocalFile(uri, toJpegName(asset.fileName), 'image/jpeg'));
  }
  return photos;
}

/** The system's photo picker needs no permission. */
export async function pickPhotos(): Promise<LocalFile[]> {
  return encodePhotos(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
    }),
  );
}

export async function takePhoto(): Promise<LocalFile[] | 'denied'> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  return encodePhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
}

/**
 * `getPendingResultAsync` is unusable here: Expo saves its state only in `onDestroy`, which a killed
 * process never reaches. The camera's output file survives; it is empty if no photo was taken.
 */
export async function findPhotosTakenSince(timestamp: number): Promise<LocalFile[]> {
  const directory = new Directory(Paths.cache, IMAGE_PICKER_DIRECTORY_NAME);
  if (!directory.exists) return [];
  const assets = directory
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => file.size > 0 && (file.lastModified ?? 0) >= timestamp);
  return encodePhotos({ assets });
}
