const MAX_NAME_BYTES = 255;
/** Path separators, and what Windows or Android's URI parser rejects. */
const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|[\]^]/gu;
/** The first code points that UTF-8 encodes in one, two, three and four bytes. */
const UTF8_RANGE_STARTS = [0, 0x80, 0x800, 0x10000];

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return UTF8_RANGE_STARTS.filter((start) => codePoint >= start).length;
}

/** Makes a user's file name valid on common file systems, keeping its script and extension. */
export function toSafeFileName(fileName: string): string {
  const name = fileName.replace(RESERVED_CHARACTERS, '_');
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  let stem = '';
  let byteCount = extension.length;
  for (const character of name.slice(0, name.length - extension.length)) {
    byteCount += countUtf8Bytes(character);
    if (byteCount > MAX_NAME_BYTES) break;
    stem += character;
  }
  return stem + extension;
}
