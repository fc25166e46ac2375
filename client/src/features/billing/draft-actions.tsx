import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import { getEntity } from '@crm/domain/schema/registry';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { sendWrite } from '../../data/writes.ts';
import { Button } from '../../ui/button.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { Notice } from '../../ui/notice.tsx';

const CONSEQUENCES = {
  quotes: 'To change it after that, you make a new version.',
  invoices: 'After that it cannot be edited, only voided.',
};

interface DraftActionsProps {
  entityName: DocumentEntityName;
  id: string;
  hasClient: boolean;
}

/** Points out the details that issuing would freeze as missing. */
export function DraftActions({ entityName, id, hasClient }: DraftActionsProps): ReactNode {
  const client = useClient();
  const { member, workspace } = useViewer();
  const { singular } = getEntity(entityName).label;

  async function issueDocument(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Issue this ${singular}?`,
      message: `It gets its number and is ready to send. ${CONSEQUENCES[entityName]}`,
      confirmLabel: 'Issue',
    });
    if (isConfirmed)
      await sendWrite(client, { method: 'POST', path: `/v1/${entityName}/${id}/issue` });
  }

  return (
    <>
      {member.role === 'owner' && workspace.address === null && (
        <Notice
          tone="info"
          message={`Your business address is not on this ${singular} yet.`}
          action={{
            label: 'Add business details',
            onPress: () => router.push('/settings/business'),
          }}
        />
      )}
      {!hasClient && (
        <Notice
          tone="info"
          message={`This ${singular} names no client. Choose one on its lead or event.`}
        />
      )}
      <Button
        label={`Issue ${singular}`}
        icon={FileCheck}
        variant="primary"
        needsConnection
        onPress={issueDocument}
      />
    </>
  );
}
