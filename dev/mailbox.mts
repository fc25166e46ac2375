import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Mailer, MailMessage } from '@crm/server/ports/mailer';
import { html } from 'hono/html';

const MAX_MESSAGE_COUNT = 200;

interface ReceivedMessage extends MailMessage {
  receivedAt: Date;
}

function renderMessage(message: ReceivedMessage, index: number): ReturnType<typeof html> {
  return html`<details name="message" ${index === 0 && 'open'}>
    <summary>
      <b>${message.subject}</b> to ${message.to}, ${message.receivedAt.toLocaleTimeString()}
    </summary>
    <iframe
      title="${message.subject}"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${`${message.html}<base target="_blank">`}"
    ></iframe>
  </details>`;
}

function renderMailbox(messages: ReceivedMessage[]): ReturnType<typeof html> {
  return html`<!doctype html>
    <html lang="en">
      <title>Mailbox</title>
      <style>
        body {
          max-width: 720px;
          margin: 24px auto;
          font: 15px system-ui;
        }
        summary {
          padding: 12px 0;
          border-top: 1px solid #e3e1da;
          cursor: pointer;
        }
        iframe {
          width: 100%;
          height: 440px;
          border: 0;
        }
      </style>
      <h1>Mailbox</h1>
      <p>Mail from the development server arrives here and goes no further. Reload for new mail.</p>
      ${messages.map(renderMessage)}
    </html>`;
}

/** A stand-in for the mail port that keeps the newest messages in memory and serves them as a page. */
export async function startMailbox(): Promise<{ url: string; mailer: Mailer }> {
  let messages: ReceivedMessage[] = [];
  const server = createServer(async (_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(String(await renderMailbox(messages)));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mailer: {
      async sendMail(message) {
        messages = [{ ...message, receivedAt: new Date() }, ...messages].slice(
          0,
          MAX_MESSAGE_COUNT,
        );
      },
      closeConnections: () => server.closeAllConnections(),
    },
  };
}
