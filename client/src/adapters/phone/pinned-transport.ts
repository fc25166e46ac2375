import {
  addSslPinningErrorListener,
  initializeSslPinning,
} from 'react-native-ssl-public-key-pinning';
import { createPinnedTransport } from '../../data/pinning.ts';
import type { Transport } from '../../data/ports/transport.ts';
import { createXhrTransport } from '../xhr-transport.ts';

export function createPhoneTransport(serverUrl: string, pins: string[]): Transport {
  const { origin, hostname } = new URL(serverUrl);
  return createPinnedTransport(createXhrTransport(origin), {
    addMismatchListener: addSslPinningErrorListener,
    // No `expirationDate`: after that date, pinning would stop without notice.
    initialize: () => initializeSslPinning({ [hostname]: { publicKeyHashes: pins } }),
  });
}
