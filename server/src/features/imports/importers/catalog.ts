import type { ImportField } from '@crm/domain/api/imports';
import type { CreateInput } from '../../../records/transaction.ts';
import { visitInChunks } from '../../../records/yielding-chunks.ts';
import type { ImportPlan } from '../import-plan.ts';
import type { Draft, Importer } from '../importer.ts';
import { toMatchKey } from '../match-key.ts';
import { ADDRESS_ALIASES, PERSON_ALIASES } from './person-columns.ts';

type CatalogName = 'vendors' | 'services' | 'inventory-items';
type CatalogValues<Name extends CatalogName> = CreateInput<Name> & { name: string };
type CatalogImporter<Name extends CatalogName> = Importer<ImportField<Name>, CatalogValues<Name>>;

async function planByName<Name extends CatalogName>(
  plan: ImportPlan,
  entityName: Name,
  drafts: Draft<CatalogValues<Name>>[],
): Promise<void> {
  const tableName: CatalogName = entityName;
  const savedRecords = await plan.store.db.selectFrom(tableName).select('name').execute();
  const rowByKey = new Map<string, number | undefined>();
  await visitInChunks(savedRecords, ({ name }) => rowByKey.set(toMatchKey(name), undefined));
  await visitInChunks(drafts, ({ row, values }) => {
    const key = toMatchKey(values.name);
    if (rowByKey.has(key)) return plan.skipDuplicate(row, values.name, rowByKey.get(key));
    rowByKey.set(key, row);
    plan.addRecord<Name>(entityName, values);
    plan.acceptRow(row, values);
  });
}

function describeMissingValue(name: string, noun: string): string {
  return `${name} needs a ${noun}. Fill it in and import the file again.`;
}

export const vendorImporter: CatalogImporter<'vendors'> = {
  aliases: {
    ...ADDRESS_ALIASES,
    name: `vendor name, vendor, supplier name, supplier, business, ${PERSON_ALIASES.company}`,
    category: 'vendor category, vendor type, type, service, services, trade',
  },
  repeatableFields: ['phone', 'email'],
  readRow(row) {
    const name = row.readText('name');
    if (name === null) return [];
    const category = row.readText('category') ?? 'Other';
    return [{ name, category, phone: row.readPhone('phone'), email: row.readEmail('email') }];
  },
  planRows: (plan, drafts) => planByName(plan, 'vendors', drafts),
};

export const serviceImporter: CatalogImporter<'services'> = {
  aliases: {
    name: 'service name, service, item name, item, product name, product, package, title, description',
    unitPrice: 'price, price per unit, sales price, rate, fee, amount, cost, preis, prix, precio',
    unit: 'per, priced per, units, unit of measure, uom, einheit',
  },
  readRow(row) {
    const name = row.readText('name');
    if (name === null) return [];
    const { currency } = row.context.workspace;
    const unitPrice = row.readAmount('unitPrice', currency);
    if (unitPrice === null) return row.skipRow(describeMissingValue(name, 'price'));
    return [{ name, unitPrice, unit: row.readText('unit') ?? 'each' }];
  },
  planRows: (plan, drafts) => planByName(plan, 'services', drafts),
};

export const inventoryImporter: CatalogImporter<'inventory-items'> = {
  aliases: {
    name: 'item name, item, inventory item, product name, product, equipment, title, description',
    qtyOnHand: `qty on hand, on hand, in stock, stock, quantity, qty, count, owned, units, total,
      anzahl, menge, quantite, cantidad`,
  },
  readRow(row) {
    const name = row.readText('name');
    if (name === null) return [];
    const qtyOnHand = row.readCount('qtyOnHand');
    if (qtyOnHand === null) return row.skipRow(describeMissingValue(name, 'quantity'));
    return [{ name, qtyOnHand }];
  },
  planRows: (plan, drafts) => planByName(plan, 'inventory-items', drafts),
};
