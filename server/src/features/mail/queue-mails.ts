import { ApiError } from '@crm/domain/api/errors';
import { formatCount } from '@crm/domain/format/count';
import { addMilliseconds, MILLISECONDS_PER_DAY } from '@crm/domain/rules/durations';
import { v7 as createUuid } from 'uuid';
import type { ServerTables } from '../../database/tables.ts';
import type { Transaction } from '../../records/transaction.ts';
import { processInChunks } from '../../records/yielding-chunks.ts';
import type { Services } from '../../services.ts';
import { consumeThrottle, type Throttle, tryConsumeThrottle } from '../throttles/throttle.ts';
import { isFirstWorkspace } from '../workspace/first-workspace.ts';
import { encryptMail } from './mail-encryption.ts';
import { interruptPollDelays } from './mail-job.ts';
import type { Mail } from './render-mail.ts';

const DAILY_MAIL_LIMIT = 20_000;
/** Members' addresses are unverified, so this bounds what an untrusted workspace can send. */
const MEMBERS_ONLY_DAILY_MAIL_LIMIT = 500;
const RETRY_PERIOD_MS = 30 * MILLISECONDS_PER_DAY;

type QueueOptions = Pick<ServerTables['queued-mails'], 'queueName' | 'expiresAt'>;

async function insertMails(
  transaction: Transaction,
  mails: readonly Mail[],
  options?: QueueOptions,
): Promise<void> {
  const { connection, services, workspaceId, now } = transaction;
  await processInChunks([...mails.entries()], async (chunk) => {
    const rows = chunk.map(([batchIndex, mail]) => ({
      id: createUuid(),
      workspaceId,
      queueName: options?.queueName ?? 'workspace',
      batchIndex,
      encryptedMessage: encryptMail(services.signingKey, mail),
      attemptCount: 0,
      nextAttemptAt: now,
      expiresAt: options?.expiresAt ?? addMilliseconds(now, RETRY_PERIOD_MS),
    }));
    await connection.db.insertInto('queued-mails').values(rows).execute();
  });
  transaction.commitCallbacks.push(interruptPollDelays);
}

/** False too when the server sends no mail at all. */
export async function canMailOutsiders(transaction: Transaction): Promise<boolean> {
  const { mailer, settings } = transaction.services;
  if (!mailer) return false;
  return settings.mailOutsiders === 'all' || isFirstWorkspace(transaction);
}

async function getMailThrottle(transaction: Transaction): Promise<Throttle> {
  const limit = (await canMailOutsiders(transaction))
    ? DAILY_MAIL_LIMIT
    : MEMBERS_ONLY_DAILY_MAIL_LIMIT;
  return {
    key: ['mail', transaction.workspaceId],
    limit,
    windowMs: MILLISECONDS_PER_DAY,
    message: `Nothing was sent, because your workspace can send at most ${formatCount(limit, 'e-mail')} a day.`,
  };
}

export function assertMailConfigured({ mailer }: Pick<Services, 'mailer'>): void {
  if (mailer) return;
  throw new ApiError(
    'conflict',
    'This server is not set up to send e-mail. Ask the person who runs it to connect a mail server.',
  );
}

async function assertRecipientsAllowed(
  transaction: Transaction,
  mails: readonly Mail[],
): Promise<void> {
  if (await canMailOutsiders(transaction)) return;
  const members = await transaction.db.selectFrom('members').select('email').execute();
  const memberEmails = new Set(members.map((member) => member.email));
  if (mails.every((mail) => memberEmails.has(mail.to.toLowerCase()))) return;
  throw new ApiError(
    'forbidden',
    'On this server, your workspace can send e-mail only to its own members. Share the link yourself instead.',
  );
}

/**
 * Queues the mail that an action exists to send; it leaves only if `transaction` commits. Throws
 * when there is no mail server (409), a recipient is not allowed (403) or past the limit (429).
 */
export async function queueMails(transaction: Transaction, mails: readonly Mail[]): Promise<void> {
  assertMailConfigured(transaction.services);
  await assertRecipientsAllowed(transaction, mails);
  await consumeThrottle(transaction, await getMailThrottle(transaction), mails.length);
  await insertMails(transaction, mails);
}

/**
 * Queues mail to members about a write that must succeed regardless. Without a mail server, or
 * past the limit, it queues nothing.
 */
export async function queueNotifications(
  transaction: Transaction,
  mails: readonly Mail[],
): Promise<void> {
  if (!transaction.services.mailer || mails.length === 0) return;
  const throttle = await getMailThrottle(transaction);
  if (await tryConsumeThrottle(transaction, throttle, mails.length)) {
    await insertMails(transaction, mails);
  }
}

/** Uses a separate queue and no workspace limit, so bulk mail can neither delay nor block it. */
export function queueRecoveryMail(
  transaction: Transaction,
  mail: Mail,
  expiresAt: string,
): Promise<void> {
  return insertMails(transaction, [mail], { queueName: 'recovery', expiresAt });
}
