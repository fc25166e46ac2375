// A party shares one link, so a form may be submitted after someone else has changed its answers.
import type { FormState } from '../../pages/form.ts';

const STALE_MESSAGE = 'This was changed while your page was open. Check it, then send again.';

/** Names the hidden input that holds the saved value of `inputName` when the form was rendered. */
export function getOriginalInputName(inputName: string): string {
  return `original-${inputName}`;
}

/** Replaces each unedited input whose saved value has changed, and gives it an error. */
export function refreshStaleInputs(
  submittedValues: FormState['values'],
  savedValues: FormState['values'],
): FormState {
  const form: FormState = { values: { ...submittedValues }, errors: {} };
  for (const [inputName, savedValue] of Object.entries(savedValues)) {
    const value = submittedValues[inputName];
    const isUnedited =
      value !== undefined && value === submittedValues[getOriginalInputName(inputName)];
    if (!isUnedited || value === savedValue) continue;
    form.values[inputName] = savedValue;
    form.errors[inputName] = STALE_MESSAGE;
  }
  return form;
}
