import { defineEntity } from '../schema/entity.ts';
import { defineContainer, defineEnum, defineLink, nameField } from '../schema/field-types.ts';
import { makeOptional } from '../schema/field.ts';
import { LEAD_STAGES } from './lead.ts';

export const stageChange = defineEntity({
  label: { singular: 'stage change', plural: 'stage changes' },
  writableBy: 'server',
  fields: {
    leadId: defineContainer('leads'),
    fromStage: defineEnum(LEAD_STAGES),
    toStage: defineEnum(LEAD_STAGES),
    lostReason: makeOptional(nameField),
    byMemberId: makeOptional(defineLink('members')),
  },
});
