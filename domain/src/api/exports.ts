export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** The most records that one request may select by id. */
export const MAX_EXPORT_IDS = 100_000;
