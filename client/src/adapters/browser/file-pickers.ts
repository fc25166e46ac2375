import {
  type DocumentRequest,
  type LocalFile,
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_SIDE_PIXELS,
  toJpegName,
  UNKNOWN_MIME_TYPE,
} from '../../data/ports/files.ts';

const pickedUrls: string[] = [];

export function toLocalFile(file: File): LocalFile {
  const uri = URL.createObjectURL(file);
  pickedUrls.push(uri);
  return {
    fileName: file.name,
    mimeType: file.type || UNKNOWN_MIME_TYPE,
    sizeBytes: file.size,
    content: { uri, blob: file },
  };
}

export function releasePickedFiles(): void {
  for (const url of pickedUrls.splice(0)) URL.revokeObjectURL(url);
}

function openFileChooser(options: {
  accept: string;
  multiple: boolean;
  capture?: string;
}): Promise<File[]> {
  return new Promise((resolve) => {
    const { accept, multiple, capture } = options;
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept,
      multiple,
    });
    if (capture) input.setAttribute('capture', capture);
    for (const eventName of ['change', 'cancel']) {
      input.addEventListener(eventName, () => {
        resolve([...(input.files ?? [])]);
        input.remove();
      });
    }
    // Safari sends no events to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

export async function pickDocuments({
  mimeTypes,
  extensions = [],
  allowsMultiple = false,
}: DocumentRequest): Promise<LocalFile[]> {
  const accept = [...mimeTypes, ...extensions].join(',');
  return (await openFileChooser({ accept, multiple: allowsMultiple })).map(toLocalFile);
}

async function encodePhoto(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no transparency.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return new File([jpeg], toJpegName(file.name), { type: jpeg.type });
}

/** A format that this browser cannot decode, such as HEIC, is passed on unchanged. */
async function encodePhotos(files: File[]): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  for (const file of files) photos.push(toLocalFile(await encodePhoto(file).catch(() => file)));
  return photos;
}

export async function pickPhotos(): Promise<LocalFile[]> {
  return encodePhotos(await openFileChooser({ accept: 'image/*', multiple: true }));
}

export async function takePhoto(): Promise<LocalFile[]> {
  return encodePhotos(
    await openFileChooser({ accept: 'image/*', multiple: false, capture: 'environment' }),
  );
}
