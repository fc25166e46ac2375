import { after } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { startSmtpServer } from './smtp-server.ts';
import { startTestServer } from './test-server.ts';

/** A test server that sends to its own SMTP server. By default every workspace may mail outsiders. */
export async function startMailTestServer(environment = {}) {
  const smtp = await startSmtpServer();
  const server = await startTestServer({
    ...smtp.environment,
    MAIL_OUTSIDERS: 'all',
    ...environment,
  });
  after(() => smtp.stop());

  const listQueuedMails = () =>
    server.database.reader.db.selectFrom('queued-mails').selectAll().execute();

  async function waitForQueue(isExpected) {
    const signal = AbortSignal.timeout(20_000);
    while (!isExpected(await listQueuedMails())) await setTimeout(10, null, { signal });
  }

  return {
    ...server,
    smtp,
    listQueuedMails,
    waitForQueue,
    /** Call this before asserting that a mail was not sent. */
    waitUntilQueueEmpty: () => waitForQueue((mails) => mails.length === 0),
  };
}
