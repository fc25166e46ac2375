import * as v from 'valibot';
import type { SecretStore } from './ports/ports.ts';

const credentialsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ memberId: v.string(), token: v.string(), refreshToken: v.string() }),
);

export type Credentials = v.InferOutput<typeof credentialsSchema>;

export async function loadCredentials(secrets: SecretStore): Promise<Credentials | null> {
  const result = v.safeParse(credentialsSchema, await secrets.readSecret());
  return result.success ? result.output : null;
}

export function saveCredentials(secrets: SecretStore, credentials: Credentials): Promise<void> {
  return secrets.writeSecret(JSON.stringify(credentials));
}
