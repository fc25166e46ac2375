import { resolve } from 'node:path';
import * as v from 'valibot';

const environmentSchema = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.pipe(
    v.optional(v.string(), '8787'),
    v.check(
      (text) => /^\d+$/.test(text) && Number(text) <= 65_535,
      'PORT must be an integer from 0 to 65535.',
    ),
    v.transform(Number),
  ),
  DATA_DIR: v.optional(v.string(), 'data'),
  PUBLIC_URL: v.optional(
    v.pipe(v.string(), v.url('PUBLIC_URL must be a URL such as https://crm.example.com.')),
  ),
});

export interface Settings {
  host: string;
  port: number;
  dataDirectory: string;
  /** Null means the address that the server listens on. */
  publicUrl: string | null;
}

/** An environment variable is invalid. The message is one sentence for the operator. */
export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = v.safeParse(environmentSchema, environment);
  if (!result.success) throw new SettingsError(result.issues[0].message);
  const { HOST, PORT, DATA_DIR, PUBLIC_URL } = result.output;
  return {
    host: HOST,
    port: PORT,
    dataDirectory: resolve(DATA_DIR),
    publicUrl: PUBLIC_URL ? new URL(PUBLIC_URL).origin : null,
  };
}
