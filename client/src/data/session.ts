import type { SignInResponse } from '@crm/domain/api/accounts';
import type { Client } from './client.ts';
import { type Credentials, loadCredentials, saveCredentials } from './credentials.ts';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** `expired` means that the server refused the refresh token. */
export type SignOutReason = 'requested' | 'expired';

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'signed-out'; reason: SignOutReason | null }
  | { status: 'signed-in'; memberId: string };

async function activateSession(client: Client, credentials: Credentials): Promise<void> {
  await client.copy.open(credentials.memberId);
  client.queries.queryClient.clear();
  client.api.credentials = credentials;
  client.sync.start();
  client.session.setState({ status: 'signed-in', memberId: credentials.memberId }, true);
}

/** Needs no network, so that the app opens offline. */
export async function restoreSession(client: Client): Promise<void> {
  try {
    const credentials = await loadCredentials(client.ports.secrets);
    if (credentials) await activateSession(client, credentials);
    else client.session.setState({ status: 'signed-out', reason: null }, true);
  } catch (error) {
    client.session.setState({ status: 'failed', error }, true);
  }
}

export async function startSession(
  client: Client,
  action: 'sign-in' | 'sign-up',
  body: object,
): Promise<void> {
  const response = await client.api.sendAnonymously<SignInResponse>({
    method: 'POST',
    path: `/v1/auth/${action}`,
    body,
  });
  const { token, refreshToken, member } = response.body;
  const credentials = { token, refreshToken, memberId: member.id };
  await saveCredentials(client.ports.secrets, credentials);
  await activateSession(client, credentials);
}

/** Erases the credentials and the copy from this device. */
export async function endSession(client: Client, reason: SignOutReason): Promise<void> {
  client.api.credentials = null;
  client.session.setState({ status: 'signed-out', reason }, true);
  await client.ports.secrets.deleteSecret();
  await client.sync.stop();
  await client.queries.queryClient.cancelQueries();
  client.queries.queryClient.clear();
  await client.copy.erase();
}

export async function signOut(client: Client): Promise<void> {
  // The device is erased even when the server is unreachable.
  await Promise.allSettled([
    client.sync.stop(),
    client.api.send({ method: 'POST', path: '/v1/auth/sign-out', timeoutMs: SIGN_OUT_TIMEOUT_MS }),
  ]);
  await endSession(client, 'requested');
}
