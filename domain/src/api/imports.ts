import * as v from 'valibot';
import { MEGABYTE } from '../format/file-size.ts';
import { idField, regionField } from '../schema/field-types.ts';

export const MAX_IMPORT_BYTES = 10 * MEGABYTE;
export const MAX_IMPORT_ROWS = 50_000;

const PERSON_FIELD_LABELS = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'E-mail',
  company: 'Company',
};

/** The fields that a column can be mapped to. A header equal to a label is always recognised. */
export const IMPORT_FIELD_LABELS = {
  guests: {
    ...PERSON_FIELD_LABELS,
    company: 'Company, if there is no name',
    rsvp: 'RSVP',
    party: 'Party',
    /** Distinguishes parties that share a name. */
    partyNumber: 'Party number',
    plusOneOf: 'Plus-one of',
    tags: 'Tags',
    meal: 'Meal',
    dietaryNeeds: 'Dietary needs',
    notes: 'Notes',
    room: 'Room',
    arrivalDate: 'Arrival date',
    arrivalTime: 'Arrival time',
    companionName: 'Partner or child',
    companionLastName: "Partner or child's last name",
  },
  contacts: { ...PERSON_FIELD_LABELS, address: 'Address', taxNumber: 'Tax number' },
  leads: {
    title: 'Title',
    ...PERSON_FIELD_LABELS,
    name: 'Contact',
    stage: 'Stage',
    status: 'Won or lost',
    value: 'Value',
    currency: 'Currency',
    source: 'Source',
    eventDate: 'Event date',
    guestCount: 'Guests',
    followUpAt: 'Follow-up',
    lostReason: 'Lost reason',
    owner: 'Owner',
    createdAt: 'Created',
    closedAt: 'Closed',
    notes: 'Notes',
  },
  vendors: { name: 'Name', category: 'Category', phone: 'Phone', email: 'E-mail' },
  services: { name: 'Name', unitPrice: 'Unit price', unit: 'Unit', currency: 'Currency' },
  'inventory-items': { name: 'Name', qtyOnHand: 'Quantity on hand' },
};

export type ImportEntityName = keyof typeof IMPORT_FIELD_LABELS;
export type ImportField<Name extends ImportEntityName> = keyof (typeof IMPORT_FIELD_LABELS)[Name] &
  string;

export const IMPORT_ENTITY_NAMES = Object.keys(IMPORT_FIELD_LABELS) as ImportEntityName[];

const flagSchema = v.pipe(
  v.optional(v.picklist(['true', 'false'], 'Choose true or false.'), 'false'),
  v.transform((text) => text === 'true'),
);

export const importOptionsSchema = v.object({
  fileName: v.optional(v.pipe(v.string(), v.maxLength(500), v.excludes('\0')), ''),
  eventId: v.optional(idField.schema),
  region: v.optional(regionField.schema),
  dateOrder: v.optional(v.picklist(['dmy', 'mdy'], 'Choose dmy or mdy.')),
  decimalSeparator: v.optional(v.picklist(['.', ','], 'Choose a point or a comma.')),
  sheet: v.optional(v.string()),
  /** The number of the row that holds the headers; 0 when there is none. */
  headerRow: v.optional(v.pipe(v.string(), v.digits('Enter a row number.'), v.transform(Number))),
  /** One field name per column, separated by commas; empty for an unused column. */
  mapping: v.optional(v.string()),
  addWithoutPhone: flagSchema,
  dryRun: flagSchema,
});

export type ImportParameters = Partial<Record<keyof typeof importOptionsSchema.entries, string>>;
export type ImportOptions = v.InferOutput<typeof importOptionsSchema>;

const questionSchema = v.object({
  parameter: v.picklist(['sheet', 'dateOrder', 'decimalSeparator']),
  message: v.string(),
  options: v.array(v.object({ value: v.string(), label: v.string() })),
  /** Nothing can be saved while this is null. */
  answer: v.nullable(v.string()),
});

export const importResultSchema = v.object({
  /** Identifies the import for undo; null when nothing was saved. */
  id: v.nullable(v.string()),
  headerRow: v.number(),
  columns: v.array(
    v.object({ header: v.string(), field: v.nullable(v.string()), example: v.string() }),
  ),
  /** The fields beyond `IMPORT_FIELD_LABELS`, such as one for each function of the event. */
  extraFieldLabels: v.record(v.string(), v.string()),
  /** Each record's fields, its row number, and the names of the records that it links to. */
  rows: v.array(v.looseObject({ row: v.number() })),
  skipped: v.array(
    v.object({ row: v.number(), reason: v.string(), canAddWithoutPhone: v.optional(v.boolean()) }),
  ),
  warnings: v.array(v.object({ row: v.number(), message: v.string() })),
  questions: v.array(questionSchema),
});

export type ImportResult = v.InferOutput<typeof importResultSchema>;
export type ImportQuestion = v.InferOutput<typeof questionSchema>;
export type ImportedRow = ImportResult['rows'][number];

export const importSummarySchema = v.object({
  id: v.string(),
  fileName: v.string(),
  createdAt: v.string(),
  recordCount: v.number(),
});

export type ImportSummary = v.InferOutput<typeof importSummarySchema>;

export const undoResultSchema = v.object({ deletedCount: v.number(), changedCount: v.number() });

export type UndoResult = v.InferOutput<typeof undoResultSchema>;
