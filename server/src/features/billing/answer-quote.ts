import { formatDocumentTitle } from '@crm/domain/format/documents';
import { joinDetails } from '@crm/domain/format/labels';
import { loadDocumentContext } from '@crm/domain/queries/document-context';
import { getQuoteState } from '@crm/domain/rules/document-states';
import { getWorkspaceDate } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Transaction } from '../../records/transaction.ts';
import { queueNotifications } from '../mail/queue-mails.ts';
import { applyQuoteToServices } from './quote-services.ts';
import { replaceVersions } from './quote-versions.ts';

type Quote = RecordOf<'quotes'>;

export interface QuoteAnswer {
  status: 'accepted' | 'declined';
  answeredBy: string | null;
}

async function applyAcceptance(transaction: Transaction, quote: Quote): Promise<void> {
  const { leadId, eventId } = quote;
  await replaceVersions(transaction, quote, 'accepted');
  if (leadId !== null) await transaction.updateRecord('leads', { id: leadId, stage: 'won' });
  if (eventId !== null) await applyQuoteToServices(transaction, quote, eventId);
}

/** Mails the owner of the quote's lead or event. */
async function mailAnswer(transaction: Transaction, quote: Quote): Promise<void> {
  const { db, services, workspace } = transaction;
  const { ownerId } = await loadDocumentContext(db, quote);
  const owner = await transaction.findRecord('members', ownerId ?? '');
  // A closed lead or a completed event can still belong to a removed member.
  const { email } =
    owner?.removedAt === null ? owner : await transaction.getRecord('members', workspace.ownerId);
  if (email === null) return;

  const clientName = quote.answeredBy ?? quote.clientDetails?.name ?? 'Your client';
  await queueNotifications(transaction, [
    {
      to: email,
      subject: `${clientName} ${quote.status} your quote`,
      paragraphs: [joinDetails(formatDocumentTitle('quotes', quote), quote.title)],
      button: { label: 'Open the quote', url: `${services.publicUrl}/quotes/${quote.id}` },
    },
  ]);
}

/** Returns the quote unchanged unless it awaits an answer, so the first answer stands. */
export async function answerQuote(
  transaction: Transaction,
  id: string,
  answer: QuoteAnswer,
): Promise<Quote> {
  const { now } = transaction;
  const quote = await transaction.getRecord('quotes', id);
  if (getQuoteState(quote, getWorkspaceDate(transaction)) !== 'issued') return quote;

  if (answer.status === 'accepted') await applyAcceptance(transaction, quote);
  const answeredQuote = await transaction.updateRecord('quotes', {
    ...answer,
    id,
    answeredAt: now,
  });
  const isFromClient = transaction.member === null;
  if (isFromClient) await mailAnswer(transaction, answeredQuote);
  return answeredQuote;
}
