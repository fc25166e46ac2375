import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import type { AddressBook } from '../../data/ports/address-book.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ScrollBody } from '../../ui/screen/screen.tsx';
import { Spinner } from '../../ui/spinner.tsx';
import { formatVCards, loadAddressBook } from './address-book-entries.ts';
import { ContactPicker } from './contact-picker.tsx';
import type { ImportSource, ImportTarget } from './import-requests.ts';

const DENIED_TEXTS = {
  title: 'No access to your contacts',
  message:
    'Picking guests from your contacts needs your permission. Only the people you pick are saved. You can allow it in Settings, or type guests in yourself.',
};
const FAILED_TEXTS = {
  title: 'Your contacts could not be read',
  message: 'Try again, or type guests in yourself.',
};

interface AddressBookStepProps {
  target: ImportTarget;
  addressBook: AddressBook;
  onChoose: (source: ImportSource) => void;
}

export function AddressBookStep({
  target,
  addressBook,
  onChoose,
}: AddressBookStepProps): ReactNode {
  const { data, isPending, refetch } = useQuery({
    queryKey: ['address-book'],
    queryFn: () => loadAddressBook(addressBook),
    structuralSharing: false,
    gcTime: 0,
    throwOnError: false,
  });
  const manualEntryAction = {
    label: 'Add a guest by hand',
    needsConnection: true,
    onPress: (): void => router.replace({ pathname: '/guests/new', params: target.scope }),
  };

  async function extendAccess(): Promise<void> {
    await addressBook.extendAccess();
    await refetch();
  }

  if (isPending) return <Spinner aria-label="Reading your contacts" style={{ margin: 40 }} />;
  if (!data || data.access === 'denied') {
    return (
      <ScrollBody>
        <EmptyState
          icon={BookUser}
          {...(data ? DENIED_TEXTS : FAILED_TEXTS)}
          actions={[
            manualEntryAction,
            { label: 'Open Settings', onPress: () => addressBook.openSettings() },
            { label: 'Try again', onPress: () => refetch() },
          ]}
        />
      </ScrollBody>
    );
  }

  return (
    <ContactPicker
      entries={data.entries}
      header={
        data.access === 'limited' && (
          <Notice
            tone="info"
            message="You have shared only some of your contacts with this app."
            action={{ label: 'Share more contacts', onPress: extendAccess }}
          />
        )
      }
      emptyState={
        <EmptyState
          icon={BookUser}
          title="No contacts to pick from"
          message="You can type guests in yourself."
          actions={[manualEntryAction]}
        />
      }
      onPick={(contacts) =>
        onChoose({ name: 'From your contacts', body: formatVCards(contacts), hasColumns: false })
      }
    />
  );
}
