import { formatNumber } from './count.ts';

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const GIGABYTE = 1024 * MEGABYTE;

/** Gives "340 KB" or "2.5 MB". It rounds up, so a file above a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${formatNumber(Math.ceil(sizeBytes / KILOBYTE))} KB`;
  const [unitBytes, unit] = sizeBytes < GIGABYTE ? [MEGABYTE, 'MB'] : [GIGABYTE, 'GB'];
  return `${formatNumber(Math.ceil((sizeBytes / unitBytes) * 10) / 10)} ${unit}`;
}
