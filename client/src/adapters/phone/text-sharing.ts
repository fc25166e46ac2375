import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { TextSharing } from '../../data/ports/text-sharing.ts';

export const phoneTextSharing: TextSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
