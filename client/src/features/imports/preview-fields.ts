import type { ImportedRow, ImportEntityName, ImportResult } from '@crm/domain/api/imports';
import type { Rsvp } from '@crm/domain/entities/guest';
import type { LeadStage } from '@crm/domain/entities/lead';
import { formatNumber } from '@crm/domain/format/count';
import { LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import { formatPhone } from '@crm/domain/rules/phone';
import { joinLabels } from '@crm/domain/schema/labels-field';
import type { RecordOf } from '@crm/domain/schema/registry';
import { formatDate, formatTime } from '../../ui/date-format.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import { RSVP_OPTIONS } from '../guests/rsvp-button.tsx';

type Workspace = RecordOf<'workspaces'>;

export interface PreviewField {
  key: string;
  title: string;
  /** The value means little without its title, which a table's header otherwise gives. */
  needsTitle?: true;
  /** Defaults to `row[key]`. */
  getValue?: (row: ImportedRow) => unknown;
  formatValue?: (value: string, workspace: Workspace, row: ImportedRow) => string;
}

const NAME: PreviewField = { key: 'name', title: 'Name' };
const COMPANY: PreviewField = { key: 'company', title: 'Company' };
const ADDRESSES: PreviewField[] = [
  { key: 'phone', title: 'Phone', formatValue: (phone, { region }) => formatPhone(phone, region) },
  { key: 'email', title: 'E-mail' },
];

function defineInstantField(key: string, title: string): PreviewField {
  return {
    key,
    title,
    needsTitle: true,
    formatValue: (instant) => formatDate(getDeviceDate(instant)),
  };
}

function formatRsvp(rsvp: string): string {
  return RSVP_OPTIONS.find(({ value }) => value === rsvp)?.label ?? rsvp;
}

/** The first field names the record. */
const PREVIEW_FIELDS: Record<ImportEntityName, [PreviewField, ...PreviewField[]]> = {
  guests: [
    NAME,
    { key: 'party', title: 'Party' },
    ...ADDRESSES,
    { key: 'rsvp', title: 'RSVP', needsTitle: true, formatValue: formatRsvp },
    { key: 'plusOneOf', title: 'Plus-one of', needsTitle: true },
    {
      key: 'tags',
      title: 'Tags',
      needsTitle: true,
      getValue: ({ tags }) => Array.isArray(tags) && joinLabels(tags),
    },
    { key: 'meal', title: 'Meal', needsTitle: true },
    { key: 'dietaryNeeds', title: 'Dietary needs', needsTitle: true },
    { key: 'room', title: 'Room', needsTitle: true },
    { key: 'arrivalDate', title: 'Arrives', needsTitle: true, formatValue: formatDate },
    { key: 'arrivalTime', title: 'Arrival time', needsTitle: true, formatValue: formatTime },
    { key: 'notes', title: 'Notes', needsTitle: true },
  ],
  contacts: [
    NAME,
    COMPANY,
    ...ADDRESSES,
    { key: 'address', title: 'Address' },
    { key: 'taxNumber', title: 'Tax number', needsTitle: true },
  ],
  leads: [
    { key: 'title', title: 'Title' },
    { key: 'stage', title: 'Stage', formatValue: (stage) => LEAD_STAGE_LABELS[stage as LeadStage] },
    {
      key: 'value',
      title: 'Value',
      formatValue: (amount, _, { currency }) => formatMoney(Number(amount), String(currency)),
    },
    { key: 'contact', title: 'Contact' },
    COMPANY,
    { key: 'eventDate', title: 'Event', needsTitle: true, formatValue: formatDate },
    { key: 'guestCount', title: 'Guests', needsTitle: true },
    defineInstantField('followUpAt', 'Follow-up'),
    defineInstantField('createdAt', 'Created'),
    defineInstantField('closedAt', 'Closed'),
    { key: 'lostReason', title: 'Reason', needsTitle: true },
    { key: 'source', title: 'Source', needsTitle: true },
  ],
  vendors: [NAME, { key: 'category', title: 'Category' }, ...ADDRESSES],
  services: [
    NAME,
    {
      key: 'unitPrice',
      title: 'Unit price',
      formatValue: (amount, { currency }) => formatMoney(Number(amount), currency),
    },
    { key: 'unit', title: 'Unit', needsTitle: true },
  ],
  'inventory-items': [
    NAME,
    {
      key: 'qtyOnHand',
      title: 'On hand',
      needsTitle: true,
      formatValue: (qty) => formatNumber(Number(qty)),
    },
  ],
};

function defineFunctionField([functionId, title]: [string, string]): PreviewField {
  return {
    key: functionId,
    title,
    needsTitle: true,
    getValue({ rsvpByFunctionId }) {
      const rsvp = (rsvpByFunctionId as Record<string, Rsvp | null> | undefined)?.[functionId];
      return rsvp === null ? 'Not invited' : rsvp;
    },
    formatValue: formatRsvp,
  };
}

function getFieldText({ key, getValue }: PreviewField, row: ImportedRow): string {
  const value = getValue ? getValue(row) : row[key];
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

/** Lists the field that names the record, then the others that have a value in any row. */
export function listPreviewFields(
  entityName: ImportEntityName,
  { rows, extraFieldLabels }: ImportResult,
): PreviewField[] {
  const [nameField, ...otherFields] = PREVIEW_FIELDS[entityName];
  const functionFields = Object.entries(extraFieldLabels).map(defineFunctionField);
  const filledFields = [...otherFields, ...functionFields].filter((field) =>
    rows.some((row) => getFieldText(field, row) !== ''),
  );
  return [nameField, ...filledFields];
}

/** Returns '' for an absent value. */
export function formatField(field: PreviewField, row: ImportedRow, workspace: Workspace): string {
  const text = getFieldText(field, row);
  return text === '' ? '' : (field.formatValue?.(text, workspace, row) ?? text);
}
