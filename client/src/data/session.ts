import type { SignInResponse } from '@crm/domain/api/accounts';
import type { Client } from './client.ts';
import { type Credentials, loadCredentials, saveCredentials } from './credentials.ts';

const SIGN_OUT_TIMEOUT_MS = 5000;
/** Lets a signed-out start finish an interrupted erase without opening the database every time. */
const HAS_COPY_KEY = 'has-copy';

/** `expired` means that the server refused the refresh token. */
export type SignOutReason = 'requested' | 'expired';

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'signed-out'; reason: SignOutReason | null }
  | { status: 'signed-in'; memberId: string };

/** Session changes run one at a time, so that a sign-out's erase cannot hit the next sign-in's copy. */
function changeSession({ ports }: Client, applyChange: () => Promise<void>): Promise<void> {
  return ports.tabs.runExclusively('session', applyChange);
}

async function activateSession(client: Client, credentials: Credentials): Promise<void> {
  await client.sync.stop();
  client.ports.preferences.setItem(HAS_COPY_KEY, 'true');
  await client.copy.open(credentials.memberId);
  client.uploads.open(credentials.memberId);
  // Not awaited: the app must open at once, even where files cannot be stored.
  client.attachmentCache.scanFiles(client.copy).catch(console.warn);
  client.queries.queryClient.clear();
  client.pendingUpdates.setState({}, true);
  client.api.credentials = credentials;
  client.sync.start();
  client.session.setState({ status: 'signed-in', memberId: credentials.memberId }, true);
}

async function deactivateSession(client: Client, reason: SignOutReason | null): Promise<void> {
  client.api.credentials = null;
  client.session.setState({ status: 'signed-out', reason }, true);
  client.uploads.close();
  await client.sync.stop();
  await client.queries.queryClient.cancelQueries();
  client.queries.queryClient.clear();
}

async function eraseCopy(client: Client): Promise<void> {
  await client.copy.erase();
  await client.attachmentCache.erase();
  client.ports.preferences.setItem(HAS_COPY_KEY, 'false');
}

async function applyCredentials(client: Client, credentials: Credentials | null): Promise<void> {
  if (credentials) return activateSession(client, credentials);
  const hasCopy =
    client.api.credentials !== null || client.ports.preferences.getItem(HAS_COPY_KEY) === 'true';
  await deactivateSession(client, null);
  if (hasCopy) await eraseCopy(client);
}

function reportFailure(client: Client, error: unknown): void {
  client.session.setState({ status: 'failed', error }, true);
}

/** Needs no network, so that the app opens offline. */
export function restoreSession(client: Client): Promise<void> {
  return changeSession(client, async () => {
    await applyCredentials(client, await loadCredentials(client.ports.secrets));
  }).catch((error: unknown) => reportFailure(client, error));
}

/** Follows another tab's sign-in, sign-out or token refresh. */
export function adoptStoredSession(client: Client): Promise<void> {
  return changeSession(client, async () => {
    const credentials = await loadCredentials(client.ports.secrets);
    const isSameMember = credentials?.memberId === client.api.credentials?.memberId;
    if (isSameMember) client.api.credentials = credentials;
    else await applyCredentials(client, credentials);
  }).catch((error: unknown) => reportFailure(client, error));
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
  await changeSession(client, async () => {
    await saveCredentials(client.ports.secrets, credentials);
    await activateSession(client, credentials);
  });
}

/** Erases the credentials, the copy and the downloaded files from this device. */
export function endSession(client: Client, reason: SignOutReason): Promise<void> {
  return changeSession(client, async () => {
    // Cleared first, so that a token refresh in flight cannot store the credentials again.
    client.api.credentials = null;
    await client.ports.secrets.deleteSecret();
    await deactivateSession(client, reason);
    // After a refused refresh, unsent files wait for the same member to sign in again.
    if (reason !== 'expired') await client.uploads.erase();
    // Last, because the next start finishes only this step.
    await eraseCopy(client);
  });
}

export async function signOut(client: Client): Promise<void> {
  // The device is erased even when the server is unreachable.
  await Promise.allSettled([
    client.sync.stop(),
    client.api.send({ method: 'POST', path: '/v1/auth/sign-out', timeoutMs: SIGN_OUT_TIMEOUT_MS }),
  ]);
  await endSession(client, 'requested');
}
