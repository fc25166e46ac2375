import { ApiError } from '@crm/domain/api/errors';
import { isClosedStage } from '@crm/domain/entities/lead';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';
import { answerQuote } from './answer-quote.ts';
import { createIssueRoute } from './issue-document.ts';
import { ensureDraftVersion, replaceVersions } from './quote-versions.ts';

async function advanceToProposal(transaction: Transaction, leadId: string): Promise<void> {
  const { stage } = await transaction.getRecord('leads', leadId);
  if (!isClosedStage(stage))
    await transaction.updateRecord('leads', { id: leadId, stage: 'proposal' });
}

export const quoteRoutes: Route[] = [
  createIssueRoute('quotes', async (transaction, quote) => {
    // An accepted version stays in force until the client accepts this one.
    await replaceVersions(transaction, quote, 'issued');
    if (quote.leadId !== null) await advanceToProposal(transaction, quote.leadId);
    return {};
  }),
  defineRoute({
    method: 'post',
    path: '/v1/quotes/:id/accept',
    summary: "Record, under the caller's name, that the client accepted without using the link",
    responses: { 200: describeRecord('quotes') },
    async handle({ session, write, id, http }) {
      const answeredBy = `${session.member.displayName}, for the client`;
      const quote = await write((transaction) =>
        answerQuote(transaction, id, { status: 'accepted', answeredBy }),
      );
      if (quote.status === 'accepted') return http.json(quote);
      throw new ApiError('conflict', 'Only a quote that is awaiting an answer can be accepted.');
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/quotes/:id/revise',
    summary: 'Copy a quote to a draft of its next version, or return the draft that exists',
    responses: { 200: describeRecord('quotes') },
    handle: async ({ write, id, http }) =>
      http.json(await write((transaction) => ensureDraftVersion(transaction, id))),
  }),
];
