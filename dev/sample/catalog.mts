import { createKeyedRecords } from './records.mts';
import type { Team } from './team.mts';
import { getFictionalPhone, toCents } from './values.mts';

const VENDORS = {
  caterer: {
    name: 'Olive Kitchen',
    category: 'Catering',
    phone: getFictionalPhone(50),
    email: 'olive.kitchen@example.com',
  },
  baker: { name: 'Sugar & Salt', category: 'Catering', phone: getFictionalPhone(51) },
  estate: {
    name: 'Alder Lake Estate',
    category: 'Venue',
    phone: getFictionalPhone(52),
    email: 'alder.lake@example.com',
  },
  hall: { name: 'The Foundry Hall', category: 'Venue', phone: getFictionalPhone(53) },
  florist: { name: 'Marigold Studio', category: 'Flowers', phone: getFictionalPhone(54) },
  photographer: { name: 'Noor Haddad Photo', category: 'Photography', email: 'noor@example.com' },
  band: { name: 'The Late Trains', category: 'Music', phone: getFictionalPhone(55) },
  technician: { name: 'Beacon Sound', category: 'Lighting', phone: getFictionalPhone(56) },
};

const SERVICES = {
  planning: { name: 'Full planning', unitPrice: toCents(12_000), unit: 'event' },
  coordination: { name: 'On-site coordination', unitPrice: toCents(2000), unit: 'day' },
  dinner: { name: 'Plated dinner', unitPrice: toCents(84.5), unit: 'guest' },
  reception: { name: 'Drinks and canapés', unitPrice: toCents(37.5), unit: 'guest' },
  flowers: { name: 'Floral design', unitPrice: toCents(1900), unit: 'function' },
  photography: { name: 'Photography', unitPrice: toCents(250), unit: 'hour' },
  music: { name: 'Live band', unitPrice: toCents(2500), unit: 'evening' },
  stage: { name: 'Stage, sound and lighting', unitPrice: toCents(2500), unit: 'day' },
};

const INVENTORY_ITEMS = {
  chairs: { name: 'Chiavari chair, gold', qtyOnHand: 700 },
  tables: { name: 'Round table for ten', qtyOnHand: 70 },
  arches: { name: 'Floral arch', qtyOnHand: 10 },
  uplights: { name: 'LED uplight', qtyOnHand: 48 },
  microphones: { name: 'Wireless microphone', qtyOnHand: 8 },
  lanterns: { name: 'Brass lantern', qtyOnHand: 120 },
};

export interface Catalog {
  vendorIds: Record<keyof typeof VENDORS, string>;
  serviceIds: Record<keyof typeof SERVICES, string>;
  itemIds: Record<keyof typeof INVENTORY_ITEMS, string>;
}

export async function createCatalog({ owner }: Team): Promise<Catalog> {
  return {
    vendorIds: await createKeyedRecords(owner, 'vendors', VENDORS),
    serviceIds: await createKeyedRecords(owner, 'services', SERVICES),
    itemIds: await createKeyedRecords(owner, 'inventory-items', INVENTORY_ITEMS),
  };
}
