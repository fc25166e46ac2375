import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import { type BillingDocument, getDocumentParent } from '@crm/domain/queries/document-context';
import { getEntity } from '@crm/domain/schema/registry';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { Button } from '../../ui/button.tsx';
import { openEditForm } from '../../ui/navigation.ts';
import { Notice } from '../../ui/notice.tsx';
import { issueInvoice, issueQuote } from './issue-document.ts';

const ISSUE_FUNCTIONS = { quotes: issueQuote, invoices: issueInvoice };

interface DraftActionsProps {
  entityName: DocumentEntityName;
  record: BillingDocument;
  hasClient: boolean;
}

/** Points out the details that issuing would freeze as missing. */
export function DraftActions({ entityName, record, hasClient }: DraftActionsProps): ReactNode {
  const client = useClient();
  const { member, workspace } = useViewer();
  const { singular } = getEntity(entityName).label;
  const parent = getDocumentParent(record);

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
          message={`This ${singular} names no client.`}
          action={{
            label: 'Choose client',
            onPress: () => openEditForm(parent.entityName, parent.id),
          }}
        />
      )}
      <Button
        label={`Issue ${singular}`}
        icon={FileCheck}
        variant="primary"
        needsConnection
        onPress={() => ISSUE_FUNCTIONS[entityName](client, record.id)}
      />
    </>
  );
}
