import { parsePins } from '@crm/domain/api/pins';
import { parse as parseHostname } from 'tldts';

const MIN_PIN_COUNT = 2;
const SHA256_BYTE_COUNT = 32;

function assertServerUrl(serverUrl: string): void {
  const url = URL.parse(serverUrl);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`)
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an HTTPS origin such as https://crm.example.com, got "${serverUrl}"`,
    );
  // iOS pins only hosts under a public suffix.
  const { isIcann, domain } = parseHostname(url.hostname);
  if (!isIcann || !domain)
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must name a public domain, not an IP address or a local name, got "${url.hostname}"`,
    );
}

function isSha256Hash(pin: string): boolean {
  const hash = Buffer.from(pin, 'base64');
  return hash.length === SHA256_BYTE_COUNT && hash.toString('base64') === pin;
}

function assertServerPins(pins: string[]): void {
  const invalidPin = pins.find((pin) => !isSha256Hash(pin));
  if (invalidPin)
    throw new Error(`EXPO_PUBLIC_SERVER_PINS must hold base64 SHA-256 hashes, got "${invalidPin}"`);
  if (pins.length < MIN_PIN_COUNT)
    throw new Error(
      `EXPO_PUBLIC_SERVER_PINS must hold at least ${MIN_PIN_COUNT} distinct comma-separated pins, got ${pins.length}`,
    );
}

/** Throws unless both Android and iOS can pin the server that `environment` describes. */
export function assertServerSettings(environment: Record<string, string | undefined>): void {
  assertServerUrl(environment.EXPO_PUBLIC_SERVER_URL ?? '');
  assertServerPins(parsePins(environment.EXPO_PUBLIC_SERVER_PINS ?? ''));
}
