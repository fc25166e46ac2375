import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import type { BillingDocument } from '@crm/domain/queries/document-context';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { CardList } from '../../ui/card.tsx';
import { downloadExport } from '../../ui/dialogs/download-export.tsx';
import type { MenuAction } from '../../ui/menu-button.tsx';
import { goBack } from '../../ui/navigation.ts';
import { createEditAction } from '../../ui/record-actions.ts';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { Section, SectionColumns } from '../../ui/section.tsx';
import { Column } from '../../ui/stack.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { DocumentBadge } from './document-badge.tsx';
import { DocumentDetails } from './document-details.tsx';
import { DraftActions } from './draft-actions.tsx';
import { DocumentLineRow, TotalRows } from './lines/line-rows.tsx';
import { SendSection } from './send-section.tsx';
import { useDocumentView } from './use-document-view.ts';

interface DocumentScreenProps {
  entityName: DocumentEntityName;
  record: BillingDocument;
  menuActions?: (MenuAction | false)[];
  /** Shown under the totals. */
  children: ReactNode;
}

export function DocumentScreen({
  entityName,
  record,
  menuActions,
  children,
}: DocumentScreenProps): ReactNode {
  const { id } = record;
  const client = useClient();
  const view = useDocumentView(entityName, id);
  const deleteAction = useDeleteAction({
    entityName,
    record,
    onDeleted: () => goBack(view?.parentPath),
  });
  if (!view) return null;
  const { heading, state, messages, clientEmail } = view;
  const isDraft = state === 'draft';

  function downloadPdf(): Promise<void> {
    const path = `/v1/${entityName}/${id}/pdf`;
    return downloadExport(client, `${heading}.pdf`, () => ({ path }));
  }

  return (
    <Screen
      title={heading}
      subtitle={view.title}
      badge={<DocumentBadge state={state} />}
      backPath={view.parentPath}
      actions={[
        isDraft && createEditAction(entityName, id),
        { label: 'Download PDF', icon: Download, needsConnection: true, onPress: downloadPdf },
      ]}
      menuActions={[...(menuActions ?? []), deleteAction]}
    >
      <ScrollBody>
        <SectionColumns>
          <Column>
            <Section title="Lines">
              <CardList>
                {view.lines.map((row) => (
                  <DocumentLineRow key={row.index} row={row} />
                ))}
                <TotalRows rows={view.totals} />
              </CardList>
            </Section>
            {children}
            {isDraft && (
              <DraftActions
                entityName={entityName}
                record={record}
                hasClient={view.clientDetails !== null}
              />
            )}
          </Column>
          <Column>
            {!isDraft && (
              <SendSection
                entityName={entityName}
                record={record}
                messages={messages}
                clientEmail={clientEmail}
                isOverdue={state === 'overdue'}
              />
            )}
            <DocumentDetails record={record} view={view} />
          </Column>
        </SectionColumns>
      </ScrollBody>
    </Screen>
  );
}
