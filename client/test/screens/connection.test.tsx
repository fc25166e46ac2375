import { screen, waitFor } from '@testing-library/react-native';
import { createPinnedTransport, PinningError } from '../../src/data/pinning.ts';
import { ConnectionError } from '../../src/data/ports/transport.ts';
import { fillFields, findButton, pressButton, renderOnDevice } from '../support/render-app.tsx';
import { createDevice, createOwner } from '../support/test-server.ts';

const PINNING_MESSAGE = 'Secure connection could not be verified';
const HEALTH_REQUEST = { method: 'GET', path: '/v1/health', headers: {}, timeoutMs: 20_000 };

/** Returns the pinned transport, and a function that raises the platform's mismatch event. */
function pinTransport(transport, initialize = async () => {}) {
  const addMismatchListener = jest.fn();
  const pinnedTransport = createPinnedTransport(transport, { addMismatchListener, initialize });
  return { pinnedTransport, reportMismatch: addMismatchListener.mock.calls[0][0] };
}

describe('pinned transport', () => {
  test('sends nothing until pinning has started', async () => {
    const { transport } = await createDevice(null);
    const initialization = Promise.withResolvers();
    const { pinnedTransport } = pinTransport(transport, () => initialization.promise);
    const response = pinnedTransport.send(HEALTH_REQUEST);
    await new Promise(setImmediate);
    expect(transport.requestLog).toEqual([]);
    initialization.resolve();
    expect((await response).status).toBe(200);
  });

  test('sends nothing when pinning cannot start', async () => {
    const { transport } = await createDevice(null);
    const { pinnedTransport } = pinTransport(transport, () =>
      Promise.reject(new Error('Not linked')),
    );
    await expect(pinnedTransport.send(HEALTH_REQUEST)).rejects.toThrow(PinningError);
    expect(transport.requestLog).toEqual([]);
  });

  test('sends nothing after a mismatch', async () => {
    const { transport } = await createDevice(null);
    const { pinnedTransport, reportMismatch } = pinTransport(transport);
    reportMismatch();
    await expect(pinnedTransport.send(HEALTH_REQUEST)).rejects.toThrow(PinningError);
    expect(transport.requestLog).toEqual([]);
  });

  test('recognises a mismatch that is reported after its request failed', async () => {
    const { pinnedTransport, reportMismatch } = pinTransport({
      async send() {
        setImmediate(() => reportMismatch());
        throw new ConnectionError();
      },
    });
    await expect(pinnedTransport.send(HEALTH_REQUEST)).rejects.toThrow(PinningError);
  });

  test('recovers from an ordinary network failure', async () => {
    const { transport } = await createDevice(null);
    const { pinnedTransport } = pinTransport(transport);
    transport.setOffline(true);
    await expect(pinnedTransport.send(HEALTH_REQUEST)).rejects.toThrow(/did not answer/);
    transport.setOffline(false);
    expect((await pinnedTransport.send(HEALTH_REQUEST)).status).toBe(200);
  });

  test('refuses a path that would change the host', async () => {
    const { pinnedTransport } = pinTransport({ send: jest.fn() });
    const request = { ...HEALTH_REQUEST, path: '.invalid/v1/health' };
    await expect(pinnedTransport.send(request)).rejects.toThrow(/pinned origin/);
  });
});

describe('a pin mismatch', () => {
  async function renderWithMismatch(apiClient) {
    const ports = await createDevice(apiClient);
    const { pinnedTransport, reportMismatch } = pinTransport(ports.transport);
    reportMismatch();
    await renderOnDevice({ ...ports, transport: pinnedTransport });
  }

  test('is shown instead of "Offline"', async () => {
    await renderWithMismatch(await createOwner());
    expect(await screen.findByText(PINNING_MESSAGE)).toBeVisible();
    expect(screen.queryByText(/Offline/)).toBeNull();
  });

  test('is shown on the sign-in screen', async () => {
    await renderWithMismatch(null);
    await fillFields({ 'E-mail': 'ana@example.com', Password: 'a long password' });
    await pressButton('Sign in');
    expect(await screen.findByText(PINNING_MESSAGE)).toBeVisible();
  });
});

describe('offline', () => {
  async function renderLeads() {
    const owner = await createOwner();
    await owner.createRecord('leads', { title: 'Harvest gala' });
    const client = await renderOnDevice(await createDevice(owner), '/leads');
    await screen.findByText('Harvest gala');
    return client.ports.transport;
  }

  test('a 503 shows the copy with the Offline bar until the server recovers', async () => {
    const transport = await renderLeads();
    const unavailableServer = jest.spyOn(transport, 'send').mockResolvedValue({
      status: 503,
      text: JSON.stringify({ error: { code: 'unavailable', message: 'Try again shortly.' } }),
      getHeader: () => 'application/json',
    });
    // Drops the held sync request.
    transport.setOffline(true);
    transport.setOffline(false);
    await screen.findByText(/^Offline/);
    expect(screen.getByText('Harvest gala')).toBeVisible();

    unavailableServer.mockRestore();
    await waitFor(() => expect(screen.queryAllByText(/^Offline/).length).toBe(0));
    expect(await findButton('Add lead')).toBeEnabled();
  });
});
