import { getQuoteState } from '@crm/domain/rules/document-states';
import type { RecordOf } from '@crm/domain/schema/registry';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { sendWrite } from '../../data/writes.ts';
import { Button } from '../../ui/button.tsx';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { openEditForm } from '../../ui/navigation.ts';
import { Notice } from '../../ui/notice.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Row } from '../../ui/stack.tsx';
import { openConversionForm } from '../leads/move-lead.tsx';
import { DocumentScreen } from './document-screen.tsx';

function QuoteActions({ quote }: { quote: RecordOf<'quotes'> }): ReactNode {
  const { id, leadId, status, validUntil } = quote;
  const client = useClient();
  const today = useWorkspaceToday();

  async function reviseQuote(): Promise<void> {
    const path = `/v1/quotes/${id}/revise`;
    const { body: draft } = await sendWrite<RecordOf<'quotes'>>(client, { method: 'POST', path });
    router.replace(`/quotes/${draft.id}`);
    openEditForm('quotes', draft.id);
  }

  async function acceptQuote(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Has your client accepted?',
      message: 'The quote will show that you accepted it for them. This cannot be undone.',
      confirmLabel: 'Accept',
    });
    if (isConfirmed) await sendWrite(client, { method: 'POST', path: `/v1/quotes/${id}/accept` });
  }

  if (status === 'draft') {
    const hasExpired = validUntil !== null && validUntil < today;
    return (
      hasExpired && (
        <Notice
          tone="warning"
          message="The “Valid until” date has passed. Change it, or your client cannot accept."
        />
      )
    );
  }
  return (
    <Row style={{ flexWrap: 'wrap' }}>
      {status === 'accepted' && leadId !== null && (
        <Button
          label="Convert to event"
          icon={CalendarPlus}
          variant="primary"
          needsConnection
          onPress={() => openConversionForm(leadId)}
        />
      )}
      {getQuoteState(quote, today) === 'issued' && (
        <Button label="Mark as accepted" icon={Check} needsConnection onPress={acceptQuote} />
      )}
      <Button label="New version" icon={CopyPlus} needsConnection onPress={reviseQuote} />
    </Row>
  );
}

export function QuoteScreen(): ReactNode {
  return (
    <RecordLoader entityName="quotes">
      {(quote) => (
        <DocumentScreen entityName="quotes" record={quote}>
          <QuoteActions quote={quote} />
        </DocumentScreen>
      )}
    </RecordLoader>
  );
}
