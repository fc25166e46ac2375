import type { EntityName } from '@crm/domain/schema/registry';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { openEditForm, openNewForm } from './navigation.ts';
import type { IconAction } from './screen/screen-header.tsx';

export function createAddAction(
  label: string,
  entityName: EntityName,
  params?: Record<string, string>,
): IconAction {
  return {
    label,
    icon: Plus,
    needsConnection: true,
    onPress: () => openNewForm(entityName, params),
  };
}

export function createEditAction(entityName: EntityName, id: string): IconAction {
  return {
    label: 'Edit',
    icon: Pencil,
    needsConnection: true,
    onPress: () => openEditForm(entityName, id),
  };
}
