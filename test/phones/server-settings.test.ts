import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertServerSettings } from '../../client/scripts/server-settings.mts';
import { PINS, SERVER_SETTINGS } from './expo-command.ts';

test('accepts an HTTPS domain with two pins', () => {
  assert.doesNotThrow(() =>
    assertServerSettings({
      EXPO_PUBLIC_SERVER_URL: 'https://crm.example.co.uk:8443/',
      EXPO_PUBLIC_SERVER_PINS: PINS.join(', '),
    }),
  );
});

for (const serverUrl of [
  undefined,
  'crm.example.com',
  'http://crm.example.com',
  'https://crm.example.com/app',
  'https://localhost',
  'https://office.local',
  'https://192.0.2.7',
  'https://[2001:db8::1]',
]) {
  test(`refuses the address ${serverUrl}`, () => {
    const settings = { ...SERVER_SETTINGS, EXPO_PUBLIC_SERVER_URL: serverUrl };
    assert.throws(() => assertServerSettings(settings), /EXPO_PUBLIC_SERVER_URL must/);
  });
}

for (const [description, pinList] of Object.entries({
  'no pins': undefined,
  'one pin': PINS[0],
  'the same pin twice': `${PINS[0]},${PINS[0]}`,
  'a hexadecimal hash': `${PINS[0]},${'ab'.repeat(32)}`,
  'a pin with a prefix': `${PINS[0]},sha256/${PINS[1]}`,
})) {
  test(`refuses ${description}`, () => {
    const settings = { ...SERVER_SETTINGS, EXPO_PUBLIC_SERVER_PINS: pinList };
    assert.throws(() => assertServerSettings(settings), /EXPO_PUBLIC_SERVER_PINS must/);
  });
}
