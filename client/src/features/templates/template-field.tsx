import { STARTERS } from '@crm/domain/starters/index';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { FieldFrame, type FieldProps, useField } from '../../ui/form/field-frame.tsx';
import { ClearButton, PickerButton } from '../../ui/form/picker-button.tsx';
import { pickRecord } from '../../ui/form/record-picker.tsx';
import { Notice } from '../../ui/notice.tsx';
import { InputBox } from '../../ui/text-input.tsx';
import { describePlan, searchTemplateOptions } from './template-queries.ts';

/** Calls `onPick` with the id of a template or a starter, unless the picker is dismissed. */
export async function pickTemplate(
  selectedId: string | null,
  onPick: (id: string) => void,
): Promise<void> {
  const id = await pickRecord({
    title: 'Template',
    source: { searchOptions: searchTemplateOptions },
    selectedId,
  });
  if (id !== null) onPick(id);
}

interface TemplateFieldProps<V> extends FieldProps<V> {
  eventCurrency: string | null;
  isDisabled: boolean;
}

export function TemplateField<V>({
  form,
  name,
  label,
  eventCurrency,
  isDisabled,
}: TemplateFieldProps<V>): ReactNode {
  const { value, setValue, error } = useField<string>(form, name);
  const template = useRecord('templates', value) ?? STARTERS.find(({ id }) => id === value);
  return (
    <FieldFrame label={label} hint={template && describePlan(template.plan)} error={error}>
      <InputBox hasError={error !== undefined}>
        <PickerButton
          label={label}
          text={template?.name}
          isDisabled={isDisabled}
          onPress={() => pickTemplate(value, setValue)}
        />
        {!isDisabled && <ClearButton label={label} onPress={() => setValue(null)} />}
      </InputBox>
      {template && template.plan.services.length > 0 && template.currency !== eventCurrency && (
        <Notice
          tone="info"
          message={`This template's prices are in ${template.currency}, so they are not copied. Check each service's price afterwards.`}
        />
      )}
    </FieldFrame>
  );
}
