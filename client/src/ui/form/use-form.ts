import { ApiError } from '@crm/domain/api/errors';
import type { FieldErrors, Fields, Values } from '@crm/domain/schema/entity';
import type { WriteContext } from '@crm/domain/schema/field';
import { type FieldGroup, validateValues } from '@crm/domain/schema/validate';
import { use, useRef, useState } from 'react';
import {
  type Control,
  type FieldValues,
  type Resolver,
  useForm as useHookForm,
  useWatch,
} from 'react-hook-form';
import { useIsOnline } from '../../data/client-context.tsx';
import { type Viewer, ViewerContext } from '../../data/viewer.ts';
import { describeError } from '../toast.tsx';

/** Account forms are shown before there is a workspace, and none of their fields reads it. */
const NO_WORKSPACE: WriteContext['workspace'] = {
  ownerId: '',
  currency: '',
  timeZone: '',
  region: '',
};

/** A field's value in its stored form; null while the field is empty. */
export type Draft<V> = { [Name in keyof V]?: V[Name] | null };

/** Reports typed text that an input could not turn into a value. */
export type InputCheck = () => FieldErrors;

export interface Form<V, Result = unknown> {
  control: Control;
  /** Validates and saves. It does nothing while offline or while a save is in flight. */
  submit: () => void;
  setValue: <Name extends keyof V & string>(name: Name, value: V[Name] | null) => void;
  reset: () => void;
  /** The names of the mounted fields. An error on any other field is shown as `error`. */
  visibleFieldNames: Set<string>;
  /** Run with each validation. */
  inputChecks: Set<InputCheck>;
  isSaving: boolean;
  error: string | null;
  /** Set once a save has succeeded. */
  saved: { result: Result } | null;
}

export interface FormOptions<F extends Fields, Result> {
  group: FieldGroup<F>;
  initialValues?: Draft<Values<F>>;
  /** The stored record that the form edits. */
  previous?: Values<F> | null;
  /** May throw an `ApiError` with `fields`, whose messages appear beside those fields. */
  save: (values: Values<F>) => Promise<Result>;
}

function createWriteContext(viewer: Viewer | null): WriteContext {
  return {
    now: new Date().toISOString(),
    memberId: viewer?.member.id ?? null,
    workspace: viewer?.workspace ?? NO_WORKSPACE,
  };
}

function buildDefaultValues(
  fields: Fields,
  initialValues: FieldValues,
  context: WriteContext,
): FieldValues {
  const entries = Object.entries(fields).map(([name, field]): [string, unknown] => [
    name,
    initialValues[name] === undefined ? (field.getDefault?.(context) ?? null) : initialValues[name],
  ]);
  return { ...initialValues, ...Object.fromEntries(entries) };
}

function createResolver<F extends Fields>(
  group: FieldGroup<F>,
  previous: Values<F> | null,
  viewer: Viewer | null,
  inputChecks: Set<InputCheck>,
): Resolver {
  return (draft) => {
    const result = validateValues(group, draft, previous, createWriteContext(viewer));
    const inputErrors = [...inputChecks].flatMap((checkInput) => Object.entries(checkInput()));
    if (result.isValid && inputErrors.length === 0) return { values: result.values, errors: {} };
    const valueErrors = result.isValid ? [] : Object.entries(result.errors);
    const errors = [...valueErrors, ...inputErrors].map(
      ([name, message]) => [name, { type: 'validate', message }] as const,
    );
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** A form that validates with the same declarations as the server. */
export function useForm<F extends Fields, Result>({
  group,
  initialValues,
  previous = null,
  save,
}: FormOptions<F, Result>): Form<Values<F>, Result> {
  const viewer = use(ViewerContext);
  const isOnline = useIsOnline();
  const [defaultValues] = useState(() =>
    buildDefaultValues(group.fields, { ...previous, ...initialValues }, createWriteContext(viewer)),
  );
  const [visibleFieldNames] = useState(() => new Set<string>());
  const [inputChecks] = useState(() => new Set<InputCheck>());
  const [isSaving, setIsSaving] = useState(false);
  const [error, setFormError] = useState<string | null>(null);
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const isSubmittingRef = useRef(false);
  const { control, handleSubmit, setValue, setError, getFieldState, reset } = useHookForm({
    defaultValues,
    resolver: createResolver(group, previous, viewer, inputChecks),
  });

  function showFieldErrors(errors: FieldErrors): void {
    for (const [name, message] of Object.entries(errors)) {
      if (visibleFieldNames.has(name)) setError(name, { message }, { shouldFocus: true });
      else setFormError(message);
    }
  }

  async function saveValues(values: FieldValues): Promise<void> {
    setIsSaving(true);
    await save(values as Values<F>).then(
      (result) => setSaved({ result }),
      (failure: unknown) => {
        if (failure instanceof ApiError && failure.fields) showFieldErrors(failure.fields);
        else setFormError(describeError(failure));
      },
    );
    setIsSaving(false);
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current || !isOnline) return;
    isSubmittingRef.current = true;
    setFormError(null);
    await handleSubmit(saveValues, (errors) => {
      const hiddenName = Object.keys(errors).find((name) => !visibleFieldNames.has(name));
      const message = hiddenName && errors[hiddenName]?.message;
      if (typeof message === 'string') setFormError(message);
    })();
    isSubmittingRef.current = false;
  }

  return {
    control,
    submit: () => void submitForm(),
    setValue: (name: string, value) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid }),
    reset() {
      reset();
      setSaved(null);
    },
    visibleFieldNames,
    inputChecks,
    isSaving,
    error,
    saved,
  };
}

export function useFormValue<V, Name extends keyof V & string>(
  { control }: Form<V>,
  name: Name,
): V[Name] | null {
  return useWatch({ control, name: name as string }) as V[Name] | null;
}
