import { addMilliseconds, MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import type { ServerTables } from '../../database/tables.ts';
import { type Mailer, MailRejectedError } from '../../ports/mailer.ts';
import type { Services } from '../../services.ts';
import { decryptMail } from './mail-encryption.ts';
import { renderMail } from './render-mail.ts';

const MAX_CONCURRENT_SENDS = 4;
/** Longer than the SMTP timeouts. A mail whose process crashed is due again after it. */
const CLAIM_TIMEOUT_MS = 2 * MILLISECONDS_PER_MINUTE;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * MILLISECONDS_PER_MINUTE;

type QueuedMail = ServerTables['queued-mails'];
export type QueueName = QueuedMail['queueName'];

async function claimDueMails(
  { database, clock }: Services,
  queueName: QueueName,
): Promise<QueuedMail[]> {
  const now = clock.now().toISOString();
  const dueMails = await database.reader.db
    .selectFrom('queued-mails')
    .select('id')
    .where('queueName', '=', queueName)
    .where('nextAttemptAt', '<=', now)
    // A single mail has index 0, so it is sent before the rest of a large batch.
    .orderBy('batchIndex')
    .orderBy('nextAttemptAt')
    .limit(MAX_CONCURRENT_SENDS)
    .execute();
  const ids = dueMails.map((mail) => mail.id);
  if (ids.length === 0) return [];

  return database.runTransaction(({ db }) =>
    db
      .updateTable('queued-mails')
      .set((eb) => ({
        attemptCount: eb('attemptCount', '+', 1),
        nextAttemptAt: addMilliseconds(now, CLAIM_TIMEOUT_MS),
      }))
      .where('id', 'in', ids)
      // Excludes the mails that another process has claimed since the read.
      .where('nextAttemptAt', '<=', now)
      .returningAll()
      .execute(),
  );
}

async function scheduleRetry({ database, clock }: Services, mail: QueuedMail): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (mail.attemptCount - 1), MAX_RETRY_DELAY_MS);
  const nextAttemptAt = addMilliseconds(clock.now().toISOString(), delayMs);
  await database.runTransaction(({ db }) =>
    db.updateTable('queued-mails').set({ nextAttemptAt }).where('id', '=', mail.id).execute(),
  );
}

/** Returns false when the mail stays in the queue for a retry. */
async function deliverMail(services: Services, mailer: Mailer, mail: QueuedMail): Promise<boolean> {
  const { database, clock, logger, signingKey } = services;
  const logFields = { mailId: mail.id, attemptCount: mail.attemptCount };
  try {
    if (mail.expiresAt <= clock.now().toISOString()) logger.warn(logFields, 'Mail expired unsent');
    else await mailer.sendMail(await renderMail(decryptMail(signingKey, mail.encryptedMessage)));
  } catch (error) {
    const willRetry = !(error instanceof MailRejectedError);
    logger.warn({ ...logFields, err: error, willRetry }, 'Mail delivery failed');
    if (willRetry) {
      await scheduleRetry(services, mail);
      return false;
    }
  }
  await database.runTransaction(({ db }) =>
    db.deleteFrom('queued-mails').where('id', '=', mail.id).execute(),
  );
  return true;
}

/** Sends the next few due mails. Returns whether any left the queue. */
export async function deliverDueMails(
  services: Services,
  mailer: Mailer,
  queueName: QueueName,
): Promise<boolean> {
  const mails = await claimDueMails(services, queueName);
  const results = await Promise.all(mails.map((mail) => deliverMail(services, mailer, mail)));
  return results.includes(true);
}
