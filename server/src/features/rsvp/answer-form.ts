import { listDistinct } from '@crm/domain/collections';
import { guest as guestEntity } from '@crm/domain/entities/guest';
import type { FieldErrors } from '@crm/domain/schema/entity';
import type { WriteContext } from '@crm/domain/schema/field';
import type { RecordOf } from '@crm/domain/schema/registry';
import { validateValues } from '@crm/domain/schema/validate';
import type { FormState } from '../../pages/form.ts';
import type { Answer, PartyMember, PartyView } from './party-view.ts';

type Guest = RecordOf<'guests'>;

export function getInputName(guest: Guest, fieldName: string): string {
  return `${fieldName}-${guest.id}`;
}

export function getAnswerInputName(guest: Guest, { eventFunction }: Answer): string {
  return getInputName(guest, `rsvp-${eventFunction?.id ?? 'event'}`);
}

/** Includes a meal that the planner typed for this guest, so that saving the form keeps it. */
export function listMealOptions(event: RecordOf<'events'>, guest: Guest): string[] {
  return event.mealChoices.length === 0 ? [] : listDistinct([...event.mealChoices, guest.meal]);
}

export function buildSavedValues({ members }: PartyView): FormState['values'] {
  const values: FormState['values'] = {};
  for (const { guest, answers } of members) {
    for (const fieldName of ['name', 'meal', 'dietaryNeeds'] as const) {
      values[getInputName(guest, fieldName)] = guest[fieldName] ?? '';
    }
    for (const answer of answers) values[getAnswerInputName(guest, answer)] = answer.rsvp;
  }
  return values;
}

/**
 * Returns the view's members with the submitted values applied. A missing input keeps its saved
 * value, and inputs that the page does not show are never read.
 */
export function parseAnswerForm(
  { event, members }: PartyView,
  values: FormState['values'],
  context: WriteContext,
): { members: PartyMember[]; errors: FieldErrors } {
  const errors: FieldErrors = {};

  function parseGuest(guest: Guest): Guest {
    const meal = values[getInputName(guest, 'meal')];
    if (meal && !listMealOptions(event, guest).includes(meal)) {
      errors[getInputName(guest, 'meal')] = 'Choose one of the meals in the list.';
    }
    const input = {
      name: guest.plusOneOfId === null ? undefined : values[getInputName(guest, 'name')],
      meal,
      dietaryNeeds: values[getInputName(guest, 'dietaryNeeds')],
    };
    const result = validateValues(guestEntity, input, guest, context);
    if (result.isValid) return { ...guest, ...result.values };
    for (const [fieldName, message] of Object.entries(result.errors)) {
      errors[getInputName(guest, fieldName)] = message;
    }
    return guest;
  }

  function parseAnswer(guest: Guest, answer: Answer): Answer {
    const inputName = getAnswerInputName(guest, answer);
    const rsvp = values[inputName];
    if (rsvp === 'yes' || rsvp === 'no') return { ...answer, rsvp };
    if (rsvp !== undefined) errors[inputName] = 'Choose one of the two answers.';
    return answer;
  }

  return {
    members: members.map(({ guest, answers }) => ({
      guest: parseGuest(guest),
      answers: answers.map((answer) => parseAnswer(guest, answer)),
    })),
    errors,
  };
}
