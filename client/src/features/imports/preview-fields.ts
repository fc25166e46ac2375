import type { ImportedRow, ImportEntityName } from '@crm/domain/api/imports';
import type { LeadStage } from '@crm/domain/entities/lead';
import { formatNumber } from '@crm/domain/format/count';
import { LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import { formatPhone } from '@crm/domain/rules/phone';
import type { RecordOf } from '@crm/domain/schema/registry';
import { formatDate } from '../../ui/date-format.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import { RSVP_OPTIONS } from '../guests/rsvp-button.tsx';

type Workspace = RecordOf<'workspaces'>;

export interface PreviewField {
  key: string;
  title: string;
  /** The value means little without its title, which a table's header otherwise gives. */
  needsTitle?: true;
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

/** The first field names the record. */
export const PREVIEW_FIELDS: Record<ImportEntityName, [PreviewField, ...PreviewField[]]> = {
  guests: [
    NAME,
    { key: 'party', title: 'Party' },
    ...ADDRESSES,
    {
      key: 'rsvp',
      title: 'RSVP',
      needsTitle: true,
      formatValue: (rsvp) => RSVP_OPTIONS.find(({ value }) => value === rsvp)?.label ?? rsvp,
    },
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

/** Returns '' for an absent value. */
export function formatField(
  { key, formatValue }: PreviewField,
  row: ImportedRow,
  workspace: Workspace,
): string {
  const value = row[key];
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return formatValue?.(String(value), workspace, row) ?? String(value);
}
