import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { parsePhone } from './phone.ts';

const FAX_LABEL = /fax/i;
const MOBILE_LABEL = /mobil|cell|iphone|whatsapp|handy|portable|m[oó]vil|celular|telem[oó]vel/i;
const NUMBER_SEPARATOR = /[/,;|]| or /;
const MAX_TEXT_LENGTH = 200;

export interface LabelledPhone {
  text: string;
  /** A column header or a vCard type, such as "Work fax". */
  label: string;
}

export interface ChosenPhone {
  e164: string;
  /** The digits were valid only as an international number, although they had no plus sign. */
  isPlusRestored: boolean;
}

/** Reverses a spreadsheet's number format. Returns null when the format has dropped digits. */
function restoreDigits(text: string): string | null {
  const [, firstDigit, fraction = '', exponent] = /^(\d)[.,]?(\d*)e\+?(\d+)$/i.exec(text) ?? [];
  if (firstDigit === undefined) return text.replace(/^(\d{7,})[.,]0{1,2}$/, '$1');
  return fraction.length === Number(exponent) ? firstDigit + fraction : null;
}

/** Parses digits that may have lost a leading zero or plus sign by being stored as a number. */
function parseBareDigits(digits: string, region: string): ChosenPhone | null {
  const national = parsePhone(digits, region) ?? parsePhone(`0${digits}`, region);
  const international = digits.length > 10 ? parsePhoneNumberFromString(`+${digits}`) : undefined;
  // Where lengths vary, as in Germany, a number with its country code is also a valid national one.
  if (international?.isValid() && (national === null || international.country === region)) {
    return { e164: international.number, isPlusRestored: international.number !== national };
  }
  return national === null ? null : { e164: national, isPlusRestored: false };
}

function parseStoredPhone(storedText: string, region: string): ChosenPhone | null {
  const text = restoreDigits(storedText.trim());
  if (text === null) return null;
  if (/^[1-9]\d+$/.test(text)) return parseBareDigits(text, region);
  const e164 = parsePhone(text, region) ?? parsePhone(text.replace(/^00/, '+'), region);
  return e164 === null ? null : { e164, isPlusRestored: false };
}

/** The whole text is tried first, because a slash can also follow an area code. */
function parsePhoneList(text: string, region: string): ChosenPhone[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const phone = parseStoredPhone(text, region);
  if (phone) return [phone];
  const parts = text.split(NUMBER_SEPARATOR);
  return parts.length > 1 ? parts.flatMap((part) => parseStoredPhone(part, region) ?? []) : [];
}

export function isFax({ text, label }: LabelledPhone): boolean {
  return FAX_LABEL.test(label) || /^fax|\(fax\)$/i.test(text);
}

/** Returns a valid mobile number, else the first valid number. */
export function choosePhone(phones: readonly LabelledPhone[], region: string): ChosenPhone | null {
  const validPhones = phones.flatMap(({ text, label }) =>
    parsePhoneList(text, region).map((phone) => ({ ...phone, label })),
  );
  const [firstPhone = null] = validPhones;
  if (validPhones.length < 2) return firstPhone;
  return (
    validPhones.find(({ label }) => MOBILE_LABEL.test(label)) ??
    validPhones.find(({ e164 }) => parsePhoneNumberFromString(e164)?.getType() === 'MOBILE') ??
    firstPhone
  );
}
