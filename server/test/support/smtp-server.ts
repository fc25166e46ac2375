import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 20_000;

/** A real SMTP server on loopback. Pass its `environment` to the server under test. */
class TestSmtpServer {
  /** Every accepted mail: `{ to, replyTo, subject, text, html, headers }`. */
  mails = [];
  /** May return an SMTP error code for a recipient, or a promise that delays the reply. */
  checkRecipient = (_address): unknown => null;
  #returnedMails = new Set();
  #events = new EventEmitter().setMaxListeners(0);
  #port = 0;
  #server;
  #serverOptions;

  constructor(serverOptions = {}) {
    this.#serverOptions = serverOptions;
  }

  get environment() {
    return { SMTP_URL: `smtp://127.0.0.1:${this.#port}`, MAIL_FROM: 'crm@example.com' };
  }

  /** After `stop`, this listens on the same port again. */
  async start() {
    this.#server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: async ({ address }, _session, reply) => {
        const responseCode = await this.checkRecipient(address);
        reply(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null);
      },
      onData: async (stream, { envelope }, reply) => {
        const { replyTo, subject, text, html, headers } = await PostalMime.parse(
          await buffer(stream),
        );
        for (const { address: to } of envelope.rcptTo) {
          this.mails.push({ to, replyTo: replyTo?.[0].address, subject, text, html, headers });
        }
        reply();
        this.#events.emit('mail');
      },
      ...this.#serverOptions,
    });
    // A server process that is killed resets its pooled connections.
    this.#server.on('error', () => {});
    const listener = this.#server.listen(this.#port, '127.0.0.1');
    await once(listener, 'listening');
    this.#port = listener.address().port;
  }

  stop() {
    return new Promise((resolve) => this.#server.close(resolve));
  }

  listMails(to) {
    return this.mails.filter((mail) => mail.to === to);
  }

  /** Resolves to the oldest mail for `to` that no earlier call returned. */
  async waitForMail(to) {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    const findMail = () => this.listMails(to).find((mail) => !this.#returnedMails.has(mail));
    while (!findMail()) await once(this.#events, 'mail', { signal });
    const mail = findMail();
    this.#returnedMails.add(mail);
    return mail;
  }
}

export async function startSmtpServer(serverOptions = {}) {
  const server = new TestSmtpServer(serverOptions);
  await server.start();
  return server;
}
