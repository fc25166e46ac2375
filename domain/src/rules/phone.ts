// The `/max` metadata is required: the default set accepts numbers that cannot exist.
import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

export const REGION_CODES: readonly string[] = getCountries();

export function isRegionCode(code: string): boolean {
  return REGION_CODES.includes(code);
}

/** Returns the E.164 form of `text`, or null when it is not a valid number. */
export function parsePhone(text: string, region: string): string | null {
  const phone = parsePhoneNumberFromString(text, isSupportedCountry(region) ? region : undefined);
  return phone?.isValid() ? phone.number : null;
}

/** Uses the national format for numbers in `region`, and the international one for the rest. */
export function formatPhone(e164: string, region: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === region ? phone.formatNational() : phone.formatInternational();
}
