import type { ImportEntityName } from '@crm/domain/api/imports';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import FileUp from 'lucide-react-native/icons/file-up';
import type { IconAction } from '../../ui/screen/screen-header.tsx';

export function createImportAction(
  entityName: ImportEntityName,
  params: Record<string, string> = {},
): IconAction {
  return {
    label: 'Import',
    icon: FileUp,
    isInfrequent: true,
    needsConnection: true,
    onPress: () => router.push({ pathname: `/imports/${entityName}`, params }),
  };
}

export function createGuestImportActions(eventId: string): IconAction[] {
  return [
    { ...createImportAction('guests', { eventId }), label: 'Import a list' },
    {
      ...createImportAction('guests', { eventId, from: 'contacts' }),
      label: 'Import from contacts',
      icon: BookUser,
    },
  ];
}
