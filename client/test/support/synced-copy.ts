import { Copy } from '../../src/data/copy/copy.ts';
import { createDevice } from './test-server.ts';

/** Returns a reader over a device's copy of the current workspace, for testing queries alone. */
export async function createSyncedCopy(apiClient) {
  const copy = new Copy((await createDevice(apiClient)).sql);
  await copy.open(apiClient.member.id);
  while (copy.state.progress !== null) {
    const query = new URLSearchParams(copy.state.cursor ? { since: copy.state.cursor } : {});
    await copy.applyPage(await apiClient.call('GET', `/v1/sync?${query}`));
  }
  return copy.db;
}
