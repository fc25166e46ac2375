import { Button } from '../button.tsx';
import { Text } from '../text.tsx';
import { openDialog } from './dialog-host.tsx';
import { Dialog } from './dialog.tsx';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: Confirmation): Promise<boolean> {
  const isConfirmed = await openDialog<boolean>((close) => (
    <Dialog
      title={title}
      onDismiss={() => close(false)}
      footer={
        <>
          <Button label={cancelLabel} onPress={() => close(false)} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => close(true)}
          />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
    </Dialog>
  ));
  return isConfirmed === true;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
