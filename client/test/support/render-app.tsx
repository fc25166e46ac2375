import { join } from 'node:path';
import { configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { ClientProvider } from '../../src/data/client-context.tsx';
import { createClient } from '../../src/data/client.ts';
import { createDevice } from './test-server.ts';

configure({ asyncUtilTimeout: 20_000 });

// React Native's Jest preset reports a `fontScale` of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Updates arrive from a real server at any time, so they cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Renders the whole app on the device that `ports` describe. Returns its data client. */
export async function renderOnDevice(ports, initialUrl = '/') {
  const client = createClient(ports);
  const wrapper = ({ children }) => <ClientProvider client={client}>{children}</ClientProvider>;
  const rendering = renderRouter(join(__dirname, '../../src/app'), { initialUrl, wrapper });
  // `renderRouter` installs fake timers, which would stall the real network.
  jest.useRealTimers();
  await rendering;
  return client;
}

/** Renders the app on a new device, signed in as `apiClient` unless that is null. */
export async function renderApp(apiClient, initialUrl = '/') {
  return renderOnDevice(await createDevice(apiClient), initialUrl);
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name) {
  await fireEvent.press(await findButton(name));
}

export async function chooseMenuAction(label) {
  await pressButton('More actions');
  await pressButton(label);
}

export async function fillFields(valueByLabel) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

/** Opens the picker labelled `label`, and chooses from it. */
export async function pickOption(label, name) {
  await pressButton(new RegExp(`^${label}:`));
  await pressButton(name);
}
