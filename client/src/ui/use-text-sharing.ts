import { useClient } from '../data/client-context.tsx';
import { showToast } from './toast.tsx';

interface TextSharingActions {
  /** Opens the share sheet, or copies `text` where there is none. */
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

/** Browsers allow both actions only in response to a press, so await nothing before calling them. */
export function useTextSharing(): TextSharingActions {
  const { textSharing } = useClient().ports;

  async function copyText(text: string): Promise<void> {
    await textSharing.copyText(text);
    showToast('Copied. Paste it wherever you need it.');
  }

  return { shareText: textSharing.shareText ?? copyText, copyText };
}
