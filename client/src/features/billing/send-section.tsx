import { LINK_KIND_BY_DOCUMENT_ENTITY } from '@crm/domain/api/billing';
import type { DocumentEntityName } from '@crm/domain/entities/billing-document';
import type { DocumentMessages, MessagePurpose } from '@crm/domain/format/document-messages';
import type { BillingDocument } from '@crm/domain/queries/document-context';
import { emailField } from '@crm/domain/schema/field-types';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { sendWrite } from '../../data/writes.ts';
import { Button } from '../../ui/button.tsx';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { toOptions } from '../../ui/options.ts';
import { Section } from '../../ui/section.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useTextSharing } from '../../ui/use-text-sharing.ts';
import { LinkCard } from '../links/link-card.tsx';

interface RecipientDialogProps {
  sendMail: (to: string) => Promise<void>;
  onClose: (result: unknown) => void;
}

function RecipientDialog({ sendMail, onClose }: RecipientDialogProps): ReactNode {
  const form = useForm({ group: { fields: { to: emailField } }, save: ({ to }) => sendMail(to) });
  return (
    <FormDialog title="Send by e-mail" form={form} submitLabel="Send" onClose={onClose}>
      <TextField form={form} name="to" label="Client’s e-mail" kind="email" autoFocus />
    </FormDialog>
  );
}

interface SendSectionProps {
  entityName: DocumentEntityName;
  record: BillingDocument;
  messages: DocumentMessages;
  clientEmail: string | null;
  isOverdue: boolean;
}

export function SendSection({
  entityName,
  record,
  messages,
  clientEmail,
  isOverdue,
}: SendSectionProps): ReactNode {
  const client = useClient();
  const { shareText } = useTextSharing();
  const [selectedPurpose, setPurpose] = useState<MessagePurpose>(
    isOverdue ? 'reminder' : 'document',
  );
  const canRemind = messages.reminder !== null;
  const purpose = canRemind ? selectedPurpose : 'document';
  const message = messages[purpose];
  const kind = LINK_KIND_BY_DOCUMENT_ENTITY[entityName];
  const noun = purpose === 'reminder' ? 'reminder' : kind;

  async function sendMail(to: string): Promise<void> {
    const path = `/v1/${entityName}/${record.id}/send`;
    await sendWrite(client, { method: 'POST', path, body: { to, purpose } });
    showToast(`The ${noun} is on its way to ${to}.`);
  }

  function mailClient(): Promise<unknown> {
    if (clientEmail !== null) return sendMail(clientEmail);
    return openDialog((close) => <RecipientDialog sendMail={sendMail} onClose={close} />);
  }

  return (
    <Section title={message === null ? 'Client’s link' : 'Send'}>
      <Column gap={8}>
        {canRemind && (
          <SegmentedControl
            label="What to send"
            options={toOptions<MessagePurpose>({ document: `The ${kind}`, reminder: 'A reminder' })}
            value={purpose}
            onChange={setPurpose}
          />
        )}
        {message !== null && (
          <Button
            label={`E-mail ${noun}`}
            icon={Mail}
            variant={canRemind ? 'primary' : 'secondary'}
            needsConnection
            onPress={mailClient}
          />
        )}
        {message !== null && clientEmail !== null && (
          <Text variant="secondary">It goes to {clientEmail}.</Text>
        )}
        <LinkCard
          // Mailing creates a link when there is none, so the card loads again.
          key={record.mailedAt}
          subject={{ kind, targetId: record.id }}
          description={message ?? `The link shows that this ${kind} no longer applies.`}
          createMainAction={(url) => ({
            label: 'Share',
            icon: Share2,
            onPress: () => shareText(message === null ? url : `${message}\n${url}`),
          })}
        />
      </Column>
    </Section>
  );
}
