import type { TextSharing } from '../../data/ports/text-sharing.ts';

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  }
}

export const browserTextSharing: TextSharing = {
  shareText: 'share' in navigator ? shareText : null,
  copyText: (text) => navigator.clipboard.writeText(text),
};
