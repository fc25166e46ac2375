import { CURRENCY_CODES, isCurrencyCode } from '@crm/domain/rules/currency';
import { REGION_CODES } from '@crm/domain/rules/phone';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { countries, type ICountry } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import type { Option } from '../options.ts';

const countryByCode: Partial<Record<string, ICountry>> = countries;
const currencyByCode: Partial<Record<string, { name: string }>> = currencies;

export const CURRENCY_OPTIONS: Option<string>[] = CURRENCY_CODES.map((code) => ({
  value: code,
  label: code,
  description: currencyByCode[code]?.name,
}));

export const REGION_OPTIONS: Option<string>[] = REGION_CODES.map((code) => ({
  value: code,
  label: countryByCode[code]?.name ?? code,
})).sort((left, right) => (left.label < right.label ? -1 : 1));

/** Lets a search for "Germany" or "Munich" find Europe/Berlin. */
const descriptionByTimeZone = new Map(
  timeZones.map(({ name, countryName, mainCities }) => [
    name,
    `${countryName} · ${mainCities.join(', ')}`,
  ]),
);

export const TIME_ZONE_OPTIONS: Option<string>[] = timeZoneNames.map((name) => ({
  value: name,
  label: name.replaceAll('_', ' '),
  description: descriptionByTimeZone.get(name),
}));

export function findRegionCurrency(region: string): string | undefined {
  return countryByCode[region]?.currency.find(isCurrencyCode);
}
