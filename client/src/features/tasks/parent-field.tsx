import { joinDetails } from '@crm/domain/format/labels';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { findRecord } from '../../data/record-queries.ts';
import { MAX_VISIBLE_OPTIONS } from '../../ui/dialogs/option-list.tsx';
import { FieldFrame, useField } from '../../ui/form/field-frame.tsx';
import { PickerButton } from '../../ui/form/picker-button.tsx';
import { pickRecord } from '../../ui/form/record-picker.tsx';
import type { RecordForm } from '../../ui/form/use-record-form.ts';
import type { Option } from '../../ui/options.ts';
import { InputBox } from '../../ui/text-input.tsx';
import { EVENT_PICKER_SOURCE } from '../events/event-picker-source.ts';
import { LEAD_PICKER_SOURCE } from '../leads/lead-picker-source.ts';
import { PARENT_LABELS, useParentName } from './task-parent.ts';

const LABEL = 'Lead or event';
const MAX_OPTIONS_PER_TYPE = MAX_VISIBLE_OPTIONS / 2;

function prefixDescriptions(prefix: string, options: Option<string>[]): Option<string>[] {
  return options.map((option) => ({
    ...option,
    description: joinDetails(prefix, option.description),
  }));
}

async function searchParents(db: Reader, searchText: string): Promise<Option<string>[]> {
  const [events, leads] = await Promise.all([
    EVENT_PICKER_SOURCE.searchOptions(db, searchText, MAX_OPTIONS_PER_TYPE),
    LEAD_PICKER_SOURCE.searchOptions(db, searchText, MAX_OPTIONS_PER_TYPE),
  ]);
  return [
    ...prefixDescriptions(PARENT_LABELS.event, events),
    ...prefixDescriptions(PARENT_LABELS.lead, leads),
  ];
}

/** One picker sets both `parentType` and `parentId`. */
export function ParentField({ form }: { form: RecordForm<'tasks'> }): ReactNode {
  const { copy } = useClient();
  const parentType = useField<string>(form, 'parentType');
  const parentId = useField<string>(form, 'parentId');
  const parentName = useParentName(parentId.value);
  const error = parentId.error ?? parentType.error;

  async function chooseParent(): Promise<void> {
    const id = await pickRecord({
      title: LABEL,
      source: { searchOptions: searchParents },
      selectedId: parentId.value,
    });
    if (id === null) return;
    parentType.setValue((await findRecord(copy.db, 'leads', id)) ? 'lead' : 'event');
    parentId.setValue(id);
  }

  return (
    <FieldFrame label={LABEL} error={error}>
      <InputBox hasError={error !== undefined}>
        <PickerButton label={LABEL} text={parentName} onPress={chooseParent} />
      </InputBox>
    </FieldFrame>
  );
}
