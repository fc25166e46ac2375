import { formatLongInstant } from '../../format/format-date.ts';
import type { Session } from '../../http/authenticate.ts';
import type { Transaction } from '../../records/transaction.ts';
import { queueMails } from '../mail/queue-mails.ts';
import { claimFirstAttempt } from '../throttles/throttle.ts';
import { getCurrentInvite } from './invites.ts';

/** The same invitation again within a minute is taken for a retry, and sends nothing. */
export async function mailInvitation(
  transaction: Transaction,
  sender: Session['member'],
  to: string,
): Promise<void> {
  const { inviteCode, expiresAt, url } = await getCurrentInvite(transaction);
  const attemptKey = ['invitation', inviteCode, to.toLowerCase()];
  if (!(await claimFirstAttempt(transaction, attemptKey))) return;

  const { name, timeZone } = transaction.workspace;
  await queueMails(transaction, [
    {
      to,
      replyTo: sender.email,
      subject: `${sender.displayName} invited you to ${name}`,
      paragraphs: [
        `${name} keeps its leads, events and tasks in Event CRM. Create your account to join the team.`,
        `Your invite code is ${inviteCode}. It works until ${formatLongInstant(expiresAt, timeZone)}.`,
      ],
      button: { label: 'Join the team', url },
    },
  ]);
}
