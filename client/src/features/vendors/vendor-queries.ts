import type { Reader } from '@crm/domain/sql/reader';

export async function listVendorCategories(db: Reader): Promise<string[]> {
  const rows = await db
    .selectFrom('vendors')
    .select('category')
    .distinct()
    .orderBy('category')
    .execute();
  return rows.map((row) => row.category);
}
