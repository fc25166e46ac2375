import { formatCount } from '@crm/domain/format/count';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';

export function confirmDiscardingUnsentFiles(fileCount: number): Promise<boolean> {
  return confirmAction({
    title: `${formatCount(fileCount, 'file has', 'files have')} not been sent`,
    message:
      'Signing out erases unsent files from this device. To keep them, stay signed in and retry them from the Dashboard.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}
