import { getLocales } from 'expo-localization';

export function getRegion(): string | null {
  return getLocales()[0].regionCode;
}
