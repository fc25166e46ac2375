import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';
import { useClient, useIsOnline } from '../../data/client-context.tsx';
import { updateOptimistically, useOptimisticRow } from '../../data/optimistic-updates.ts';
import { CheckCircle } from '../../ui/check-circle.tsx';
import { Draggable, DropZone } from '../../ui/drag-and-drop';
import { createRenameAction } from '../../ui/form/rename-action.tsx';
import { RowFrame } from '../../ui/list/list-row.tsx';
import { MenuButton } from '../../ui/menu-button.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { Fill } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { runAction } from '../../ui/toast.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import type { ChecklistItem } from './checklist-queries.ts';
import { moveChecklistItem } from './move-item.ts';

interface ChecklistRowProps {
  item: ChecklistItem;
  /** The whole checklist, in order. */
  items: readonly ChecklistItem[];
}

function createItemRenameAction(item: ChecklistItem): IconAction {
  return createRenameAction({
    entityName: 'checklist-items',
    record: item,
    title: 'Rename item',
    fieldName: 'text',
    fieldLabel: 'Item',
  });
}

function ChecklistMenu({ item, items }: ChecklistRowProps): ReactNode {
  const client = useClient();
  const deleteAction = useDeleteAction({ entityName: 'checklist-items', record: item });
  const index = items.indexOf(item);
  const lastIndex = items.length - 1;
  const moveActions = [
    index > 0 && { label: 'Move up', icon: ArrowUp, targetIndex: index - 1 },
    index < lastIndex && { label: 'Move down', icon: ArrowDown, targetIndex: index + 1 },
    index > 1 && { label: 'Move to top', icon: ArrowUpToLine, targetIndex: 0 },
    index < lastIndex - 1 && {
      label: 'Move to bottom',
      icon: ArrowDownToLine,
      targetIndex: lastIndex,
    },
  ]
    .filter((move) => move !== false)
    .map(({ label, icon, targetIndex }) => ({
      label,
      icon,
      needsConnection: true,
      onPress: (): Promise<void> => moveChecklistItem(client, items, item.id, targetIndex),
    }));

  return (
    <MenuButton
      title={item.text}
      label={`Actions for ${item.text}`}
      actions={[createItemRenameAction(item), ...moveActions, deleteAction]}
    />
  );
}

export function ChecklistRow({ item, items }: ChecklistRowProps): ReactNode {
  const client = useClient();
  const isOnline = useIsOnline();
  const { text, done: isDone } = useOptimisticRow(item);

  function moveDroppedItem(droppedId: string): void {
    runAction(() => moveChecklistItem(client, items, droppedId, items.indexOf(item)));
  }

  return (
    <DropZone onDrop={moveDroppedItem}>
      <Draggable id={item.id} isDisabled={!isOnline}>
        <RowFrame
          onPress={isOnline ? createItemRenameAction(item).onPress : undefined}
          leadingControl={
            <CheckCircle
              label={text}
              isChecked={isDone}
              onChange={(done) => updateOptimistically(client, 'checklist-items', item, { done })}
            />
          }
          trailingControl={<ChecklistMenu item={item} items={items} />}
        >
          <Fill>
            <Text
              tone={isDone ? 'muted' : undefined}
              style={isDone && { textDecorationLine: 'line-through' }}
            >
              {text}
            </Text>
          </Fill>
        </RowFrame>
      </Draggable>
    </DropZone>
  );
}
