import { defineEntity } from '../schema/entity.ts';
import {
  amountField,
  countField,
  dateField,
  defineEnum,
  defineLink,
  instantField,
  nameField,
} from '../schema/field-types.ts';
import { addDefault, makeOptional, makeReadOnly } from '../schema/field.ts';
import { assignedMemberField, workspaceCurrencyField } from './shared-fields.ts';

export const OPEN_LEAD_STAGES = ['new', 'contacted', 'qualified', 'proposal'] as const;
export const LEAD_STAGES = [...OPEN_LEAD_STAGES, 'won', 'lost'] as const;
export type LeadStage = (typeof LEAD_STAGES)[number];

export function isClosedStage(stage: LeadStage): boolean {
  return stage === 'won' || stage === 'lost';
}

export const lead = defineEntity({
  label: { singular: 'lead', plural: 'leads' },
  writableBy: 'members',
  fields: {
    title: nameField,
    contactId: makeOptional(defineLink('contacts')),
    companyId: makeOptional(defineLink('companies')),
    stage: addDefault(defineEnum(LEAD_STAGES), 'new'),
    value: addDefault(amountField, 0),
    currency: workspaceCurrencyField,
    source: makeOptional(nameField),
    eventDate: makeOptional(dateField),
    guestCount: makeOptional(countField),
    followUpAt: makeOptional(instantField),
    lostReason: makeOptional(nameField),
    ownerId: assignedMemberField,
    closedAt: makeReadOnly(makeOptional(instantField)),
  },
  searchFields: ['title'],
  derive({ stage, closedAt, lostReason }, previous, { now }) {
    if (!isClosedStage(stage)) return { closedAt: null, lostReason: null };
    const hasStageChanged = previous !== null && previous.stage !== stage;
    return {
      // An imported lead supplies its own closedAt on create.
      closedAt: hasStageChanged ? now : (closedAt ?? now),
      lostReason: stage === 'lost' ? lostReason : null,
    };
  },
  check: ({ stage, lostReason }) =>
    stage === 'lost' && lostReason === null ? { lostReason: 'Say why this lead was lost.' } : null,
});
