import { signUpOwner } from '../../../server/test/support/api-client.ts';
import { startServerProcess } from '../../../server/test/support/server-process.ts';
import { saveCredentials } from '../../src/data/credentials.ts';
import './query-timeouts.ts';
import { createTestPorts } from './test-ports.tsx';

let server;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.dispose());

/** Returns the API client of a new workspace's Owner. */
export function createOwner(values = {}) {
  return signUpOwner(server.url, values);
}

/** Returns the ports of a new device, signed in as `apiClient` unless that is null. */
export async function createDevice(apiClient) {
  const ports = createTestPorts(server.url);
  if (apiClient) {
    const { member, token, refreshToken } = apiClient;
    await saveCredentials(ports.secrets, { memberId: member.id, token, refreshToken });
  }
  return ports;
}
