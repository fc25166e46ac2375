export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
}

/** The mail port. Features do not call it: they queue mail with `queueMails`. */
export interface Mailer {
  /** Resolves once the mail server has accepted `message`. */
  sendMail(message: MailMessage): Promise<void>;
  /** Closes pooled connections, which would otherwise keep the process alive. */
  closeConnections(): void;
}

/** The mail server permanently refused this one message, so a retry cannot succeed. */
export class MailRejectedError extends Error {
  readonly responseCode: number;

  constructor(responseCode: number) {
    super(`The mail server rejected the message with code ${responseCode}`);
    this.name = 'MailRejectedError';
    this.responseCode = responseCode;
  }
}
