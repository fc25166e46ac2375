import * as v from 'valibot';
import { defineEntity } from '../schema/entity.ts';
import {
  amountField,
  booleanField,
  countField,
  defineInteger,
  defineJson,
  idField,
  nameField,
  notesField,
  quantityField,
  timeField,
} from '../schema/field-types.ts';
import { cue } from './cue.ts';
import {
  percentField,
  reminderMinutesField,
  signedAmountField,
  workspaceCurrencyField,
} from './shared-fields.ts';

const MAX_LIST_LENGTH = 2000;
const MAX_PLAN_CHARACTERS = 1_000_000;
const MAX_DAY_OFFSET = 36_600;

function defineList<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  plural: string,
): v.GenericSchema<unknown, Item[]> {
  return v.optional(
    v.pipe(
      v.array(itemSchema, `Send a list of ${plural}.`),
      v.maxLength(MAX_LIST_LENGTH, `A template holds at most ${MAX_LIST_LENGTH} ${plural}.`),
    ),
    [],
  );
}

/** Counted from the event's first day. */
const dayOffsetSchema = defineInteger(0, MAX_DAY_OFFSET).schema;
/** Negative before the first day. */
const dueDayOffsetSchema = defineInteger(-MAX_DAY_OFFSET, MAX_DAY_OFFSET).schema;

const cueSchema = v.object(
  {
    title: nameField.schema,
    startTime: timeField.schema,
    startsNextDay: v.optional(booleanField.schema),
    durationMinutes: v.nullish(cue.fields.durationMinutes.schema),
    assigneeId: v.nullish(idField.schema),
    vendorId: v.nullish(idField.schema),
    notes: v.nullish(notesField.schema),
  },
  'Give each cue a title and a time.',
);

const functionSchema = v.object(
  {
    dayOffset: dayOffsetSchema,
    title: nameField.schema,
    startTime: timeField.schema,
    endTime: timeField.schema,
    endsNextDay: v.optional(booleanField.schema),
    venue: v.nullish(nameField.schema),
    guestCount: v.optional(countField.schema),
    cues: defineList(cueSchema, 'cues'),
  },
  'Give each function a day, a title and its times.',
);

const serviceSchema = v.object(
  {
    name: nameField.schema,
    qty: v.optional(quantityField.schema),
    price: signedAmountField.schema,
    taxRate: v.optional(percentField.schema),
    serviceId: v.nullish(idField.schema),
    vendorId: v.nullish(idField.schema),
    vendorCost: v.nullish(amountField.schema),
    vendorDueDayOffset: v.nullish(dueDayOffsetSchema, null),
    /** An index into the plan's `functions`. */
    headCountFunctionIndex: v.nullish(countField.schema, null),
  },
  'Give each service a name and a price.',
);

const taskSchema = v.object(
  {
    title: nameField.schema,
    /** `time` is in the workspace's zone, where the team works, not the venue's. */
    due: v.nullish(
      v.object(
        {
          dayOffset: dueDayOffsetSchema,
          time: timeField.schema,
        },
        'Give the day and the time at which a task is due.',
      ),
    ),
    reminderMinutes: v.nullish(reminderMinutesField.schema),
  },
  'Give each task a title.',
);

const planSchema = v.pipe(
  v.object(
    {
      dayOffsets: defineList(dayOffsetSchema, 'days'),
      functions: defineList(functionSchema, 'functions'),
      checklist: defineList(nameField.schema, 'checklist items'),
      services: defineList(serviceSchema, 'services'),
      tasks: defineList(taskSchema, 'tasks'),
    },
    'Send the plan as a JSON object.',
  ),
  v.check(
    (plan) => JSON.stringify(plan).length <= MAX_PLAN_CHARACTERS,
    'This is too much text for one template.',
  ),
);

export type TemplatePlan = v.InferOutput<typeof planSchema>;

export const template = defineEntity({
  label: { singular: 'template', plural: 'templates' },
  writableBy: 'members',
  fields: {
    name: nameField,
    /** The currency of the amounts in `plan`. */
    currency: workspaceCurrencyField,
    /** A snapshot: the vendors, services and members that it names may since have been removed. */
    plan: defineJson(planSchema),
  },
  searchFields: ['name'],
});
