import * as v from 'valibot';

function defineUrl(protocols: string[], message: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => protocols.includes(URL.parse(text)?.protocol ?? ''), message),
  );
}

function defineInteger(min: number, max: number, message: string): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function isOrigin(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

function hasDecodableCredentials(text: string): boolean {
  try {
    const { username, password } = new URL(text);
    decodeURIComponent(`${username}:${password}`);
    return true;
  } catch {
    return false;
  }
}

/** Each environment variable by itself. `readSettings` checks how they combine. */
export const environmentSchema = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(defineInteger(0, 65_535, 'PORT must be an integer from 0 to 65535.'), '8787'),
  DATA_DIR: v.optional(v.string(), 'data'),
  DATABASE_URL: v.optional(
    defineUrl(
      ['postgres:', 'postgresql:'],
      'DATABASE_URL must be a URL such as postgres://user:password@host/database.',
    ),
  ),
  PUBLIC_URL: v.optional(
    v.pipe(
      v.string(),
      v.check(isOrigin, 'PUBLIC_URL must be a URL with no path, such as https://crm.example.com.'),
      v.transform((text) => new URL(text).origin),
    ),
  ),
  TLS_CERT_FILE: v.optional(v.string()),
  TLS_KEY_FILE: v.optional(v.string()),
  TRUST_PROXY: v.pipe(
    v.optional(v.string(), '0'),
    v.transform((text) => text.replace(/^true$/, '1').replace(/^false$/, '0')),
    defineInteger(0, 10, 'TRUST_PROXY must be the number of proxies in front, usually 1.'),
  ),
  SMTP_URL: v.optional(
    v.pipe(
      defineUrl(['smtp:', 'smtps:'], 'SMTP_URL must be a URL such as smtps://user:password@host.'),
      v.check(
        hasDecodableCredentials,
        'SMTP_URL must have its user and password percent-encoded, such as %25 for %.',
      ),
    ),
  ),
  MAIL_FROM: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^(?:[^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
        'MAIL_FROM must be an address such as crm@example.com or Name <crm@example.com>.',
      ),
    ),
  ),
  MAIL_OUTSIDERS: v.optional(
    v.picklist(['first', 'all'], 'MAIL_OUTSIDERS must be first or all.'),
    'first',
  ),
  SIGN_UP: v.optional(
    v.picklist(['open', 'invite-only'], 'SIGN_UP must be open or invite-only.'),
    'open',
  ),
  REQUESTS_PER_MINUTE: v.optional(
    defineInteger(1, Number.MAX_SAFE_INTEGER, 'REQUESTS_PER_MINUTE must be a positive integer.'),
    '3000',
  ),
});

export type Environment = v.InferOutput<typeof environmentSchema>;
