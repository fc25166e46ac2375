import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useIsOnline } from '../data/client-context.tsx';
import { type Action, IconButton } from './button.tsx';
import { chooseOption } from './dialogs/choose-option.tsx';

export interface MenuAction extends Action {
  description?: string;
  isDestructive?: boolean;
  /** True once a deletion is confirmed. A form with this action stops guarding its changes. */
  isDeleting?: boolean;
}

interface MenuButtonProps {
  /** The menu's heading. */
  title: string;
  label?: string;
  /** `false` entries are skipped, so that an action can be written as `isAllowed && action`. */
  actions: (MenuAction | false)[];
}

/** Opens a dialog list, because Paper's `Menu` moves the focus and can fail to reopen. */
export function MenuButton({ title, label = 'More actions', actions }: MenuButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const options = actions
    .filter((action) => action !== false)
    .map((action) => ({
      ...action,
      value: action,
      isDisabled: action.isDisabled || (action.needsConnection && !isOnline),
    }));
  if (options.length === 0) return null;

  async function openMenu(): Promise<void> {
    const option = await chooseOption({ title, options });
    await option?.value.onPress();
  }

  return <IconButton label={label} icon={EllipsisVertical} onPress={openMenu} />;
}
