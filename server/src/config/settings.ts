import { resolve } from 'node:path';
import * as v from 'valibot';
import { OperatorError } from '../operator-error.ts';
import { type Environment, environmentSchema } from './environment.ts';
import { isLoopbackHost } from './loopback.ts';

export interface TlsFiles {
  certificateFile: string;
  keyFile: string;
}

export interface Settings {
  host: string;
  port: number;
  dataDirectory: string;
  /** Null means SQLite in `dataDirectory`. */
  databaseUrl: string | null;
  /** Null means the address that the server listens on. */
  publicUrl: string | null;
  tls: TlsFiles | null;
  /** How many proxies append to `X-Forwarded-For` before a request arrives. */
  trustedProxyCount: number;
  smtp: { url: string; from: string } | null;
  mailOutsiders: 'first' | 'all';
  signUp: 'open' | 'invite-only';
  requestsPerMinute: number;
}

function findConflict(environment: Environment): string | null {
  const { HOST, PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE, SMTP_URL, MAIL_FROM } = environment;
  const isHttps = TLS_CERT_FILE !== undefined || environment.TRUST_PROXY > 0;
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) {
    return 'TLS_CERT_FILE and TLS_KEY_FILE must be set together.';
  }
  if (!isHttps && !isLoopbackHost(HOST)) {
    return `Plain HTTP is not served on HOST ${HOST}: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that serves HTTPS.`;
  }
  if (isHttps && !PUBLIC_URL?.startsWith('https:')) {
    return 'PUBLIC_URL must be set to an https URL when TLS_CERT_FILE or TRUST_PROXY is set.';
  }
  if (Boolean(SMTP_URL) !== Boolean(MAIL_FROM))
    return 'SMTP_URL and MAIL_FROM must be set together.';
  return null;
}

/** An empty variable counts as unset. Throws an `OperatorError` that names the first wrong one. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value);
  const result = v.safeParse(environmentSchema, Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new OperatorError(result.issues[0].message);
  const environment = result.output;
  const conflict = findConflict(environment);
  if (conflict) throw new OperatorError(conflict);

  const {
    TLS_CERT_FILE: certificateFile,
    TLS_KEY_FILE: keyFile,
    SMTP_URL,
    MAIL_FROM,
  } = environment;
  return {
    host: environment.HOST,
    port: environment.PORT,
    dataDirectory: resolve(environment.DATA_DIR),
    databaseUrl: environment.DATABASE_URL ?? null,
    publicUrl: environment.PUBLIC_URL ?? null,
    tls: certificateFile && keyFile ? { certificateFile, keyFile } : null,
    trustedProxyCount: environment.TRUST_PROXY,
    smtp: SMTP_URL && MAIL_FROM ? { url: SMTP_URL, from: MAIL_FROM } : null,
    mailOutsiders: environment.MAIL_OUTSIDERS,
    signUp: environment.SIGN_UP,
    requestsPerMinute: environment.REQUESTS_PER_MINUTE,
  };
}
