const MAX_NAME_BYTES = 255;
/** Path separators, and what Windows or Android's URI parser rejects. */
const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|[\]^]/gu;

/** Makes a user's file name valid on a device's file system, keeping its script and extension. */
export function toSafeFileName(fileName: string): string {
  const name = fileName.replace(RESERVED_CHARACTERS, '_');
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const encoder = new TextEncoder();
  let stem = '';
  for (const character of name.slice(0, name.length - extension.length)) {
    if (encoder.encode(stem + character + extension).length > MAX_NAME_BYTES) break;
    stem += character;
  }
  return stem + extension;
}
