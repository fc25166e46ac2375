import type { ImportEntityName } from '@crm/domain/api/imports';
import type { Importer } from '../importer.ts';
import { inventoryImporter, serviceImporter, vendorImporter } from './catalog.ts';
import { contactImporter } from './contacts.ts';
import { guestImporter } from './guests.ts';
import { leadImporter } from './leads.ts';

export const importers: Record<ImportEntityName, Importer> = {
  guests: guestImporter,
  contacts: contactImporter,
  leads: leadImporter,
  vendors: vendorImporter,
  services: serviceImporter,
  'inventory-items': inventoryImporter,
};
