/** Returns the distinct public-key pins of a comma-separated list. */
export function parsePins(pinList: string): string[] {
  const pins = pinList.split(',').map((pin) => pin.trim());
  return [...new Set(pins)].filter((pin) => pin !== '');
}
