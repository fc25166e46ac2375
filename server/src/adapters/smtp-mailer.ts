import type { Transporter } from 'nodemailer';
import * as v from 'valibot';
import { isLoopbackHost } from '../config/loopback.ts';
import type { Settings } from '../config/settings.ts';
import { type Mailer, MailRejectedError } from '../ports/mailer.ts';

// Enhanced status codes that concern the sender: an exhausted quota, or no permission to relay.
const SENDER_FAULT_PATTERN = /^\d{3}[ -]5\.(?:4\.5|7\.\d+)\b/;

// Lower codes, and failures of other commands, are outages or settings that the operator can fix.
const rejectionSchema = v.object({
  command: v.picklist(['RCPT TO', 'DATA']),
  responseCode: v.pipe(v.number(), v.minValue(550)),
  response: v.pipe(
    v.string(),
    v.check((text) => !SENDER_FAULT_PATTERN.test(text)),
  ),
});

interface ConnectionOptions {
  host: string;
  port: number | undefined;
  secure: boolean;
  requireTLS: boolean;
  tls: { rejectUnauthorized: boolean };
  auth: { user: string; pass: string } | undefined;
}

/** The URL's query string is ignored, because nodemailer would let it turn TLS off. */
export function parseSmtpUrl(url: string): ConnectionOptions {
  const { protocol, hostname, port, username, password } = new URL(url);
  const isLoopback = isLoopbackHost(hostname);
  return {
    host: hostname.replaceAll(/[[\]]/g, ''),
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback,
    // A local relay may require STARTTLS, and its certificate is rarely valid for a loopback host.
    tls: { rejectUnauthorized: !isLoopback },
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
  };
}

export function createSmtpMailer({ url, from }: NonNullable<Settings['smtp']>): Mailer {
  let transporter: Transporter | undefined;
  return {
    async sendMail({ to, ...message }) {
      const { createTransport } = await import('nodemailer');
      transporter ??= createTransport({
        ...parseSmtpUrl(url),
        pool: true,
        // The queue bounds the concurrency and does the retrying.
        maxConnections: Infinity,
        maxRequeues: 0,
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 30_000,
      });
      try {
        await transporter.sendMail({ ...message, from, to: { name: '', address: to } });
      } catch (error) {
        throw v.is(rejectionSchema, error) ? new MailRejectedError(error.responseCode) : error;
      }
    },
    closeConnections() {
      transporter?.close();
      transporter = undefined;
    },
  };
}
