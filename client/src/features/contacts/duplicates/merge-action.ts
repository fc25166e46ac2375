import { UserFacingError } from '@crm/domain/api/errors';
import { resolveMergePair } from '@crm/domain/rules/contact-merge';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import { useClient } from '../../../data/client-context.tsx';
import { findRecord } from '../../../data/record-queries.ts';
import { useViewer } from '../../../data/viewer.ts';
import { pickRecord, type RecordSource } from '../../../ui/form/record-picker.tsx';
import type { MenuAction } from '../../../ui/menu-button.tsx';
import { CONTACT_SOURCE } from '../contact-field.tsx';
import { openMergeDialog } from './merge-dialog.tsx';

export const MERGE_FORBIDDEN_MESSAGE =
  'Only the Owner or whoever added one of these contacts can merge them.';

function createOtherContactsSource(excludedId: string): RecordSource {
  return {
    async searchOptions(db, searchText, limit) {
      const options = await CONTACT_SOURCE.searchOptions(db, searchText, limit);
      return options.filter((option) => option.value !== excludedId);
    },
  };
}

/** Merges `contact` with any other, for duplicates that share no phone number or e-mail address. */
export function useMergeAction(contact: RecordOf<'contacts'>): MenuAction {
  const { copy } = useClient();
  const { member } = useViewer();

  async function pickAndMerge(): Promise<void> {
    const otherId = await pickRecord({
      title: 'Merge with',
      source: createOtherContactsSource(contact.id),
    });
    const otherContact = await findRecord(copy.db, 'contacts', otherId);
    if (!otherContact) return;
    const pair = resolveMergePair(member, contact, otherContact);
    if (!pair) throw new UserFacingError(MERGE_FORBIDDEN_MESSAGE);
    const survivor = await openMergeDialog(pair);
    if (survivor && survivor.id !== contact.id) router.replace(`/contacts/${survivor.id}`);
  }

  return {
    label: 'Merge with another contact',
    icon: Merge,
    needsConnection: true,
    onPress: pickAndMerge,
  };
}
