import { formatCount } from '@crm/domain/format/count';
import { Button } from '../../ui/button.tsx';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { Dialog } from '../../ui/dialogs/dialog.tsx';
import { Text } from '../../ui/text.tsx';

/** `refusals` holds one explanation for each file. */
export function showRefusedFiles(refusals: string[]): void {
  void openDialog((close) => (
    <Dialog
      title={`${formatCount(refusals.length, 'file was', 'files were')} not attached`}
      onDismiss={() => close(null)}
      footer={<Button label="OK" variant="primary" onPress={() => close(null)} />}
    >
      <Text tone="muted">{refusals.join('\n\n')}</Text>
    </Dialog>
  ));
}
