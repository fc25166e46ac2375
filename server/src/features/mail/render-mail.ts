import { html } from 'hono/html';
import type { MailMessage } from '../../ports/mailer.ts';

/** Every value is plain text, and is escaped for the HTML part. */
export interface Mail {
  to: string;
  replyTo?: string | null;
  subject: string;
  /** A line break within a paragraph is kept. */
  paragraphs: readonly string[];
  button?: { label: string; url: string };
}

const PAGE_STYLE =
  'margin:0;padding:24px 16px;background:#F7F6F2;color:#1B2321;font:16px/1.5 system-ui,sans-serif';
const CARD_STYLE =
  'max-width:520px;margin:0 auto;padding:24px;background:#FFFFFF;border:1px solid #E3E1DA;border-radius:12px';
const HEADING_STYLE = 'margin:0;font-size:20px';
const BUTTON_STYLE =
  'display:inline-block;padding:12px 20px;border-radius:10px;background:#0F6657;color:#FFFFFF;font-weight:600;text-decoration:none';

type Markup = ReturnType<typeof html>;

function renderParagraph(paragraph: string): Markup {
  const [firstLine, ...otherLines] = paragraph.split('\n');
  return html`<p>${firstLine}${otherLines.map((line) => html`<br />${line}`)}</p>`;
}

function renderPage({ subject, paragraphs, button }: Mail): Markup {
  return html`<!doctype html>
    <html lang="en">
      <body style="${PAGE_STYLE}">
        <div style="${CARD_STYLE}">
          <h1 style="${HEADING_STYLE}">${subject}</h1>
          ${paragraphs.map(renderParagraph)}
          ${button && html`<a href="${button.url}" style="${BUTTON_STYLE}">${button.label}</a>`}
        </div>
      </body>
    </html>`;
}

export async function renderMail(mail: Mail): Promise<MailMessage> {
  const { to, replyTo, subject, paragraphs, button } = mail;
  const linkLines = button ? [`${button.label}: ${button.url}`] : [];
  return {
    to,
    replyTo: replyTo ?? undefined,
    subject,
    text: [...paragraphs, ...linkLines].join('\n\n'),
    html: String(await renderPage(mail)),
  };
}
