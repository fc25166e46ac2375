import { ApiClient, TEST_PASSWORD } from './api-client.ts';

/** With this environment, a test chooses its client address through `X-Forwarded-For`. */
export const PROXY_ENVIRONMENT = { TRUST_PROXY: '1', PUBLIC_URL: 'https://crm.example.com' };

let addressCount = 0;

/** A signed-out client. Behind `PROXY_ENVIRONMENT`, each one has its own client address. */
export function createAuthClient(server, extraHeaders = {}) {
  addressCount += 1;
  const headers = { 'X-Forwarded-For': `2001:db8:${addressCount}::1`, ...extraHeaders };
  const sendAction = (action, body) =>
    server.anonymous.send('POST', `/v1/auth/${action}`, body, headers);
  return {
    sendAction,
    signIn: (email, password = TEST_PASSWORD) => sendAction('sign-in', { email, password }),
  };
}

/** Returns the API client of another session of the same member. */
export async function signInAgain(server, { member }, headers = {}) {
  const { body } = await createAuthClient(server, headers).signIn(member.email);
  return new ApiClient(server.url, body);
}

export function parseResetCode(mail) {
  return /Your code is (\w+)/.exec(mail.text)[1];
}

/** Sends `count` requests at once, and counts the responses by status. */
export async function countStatuses(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
