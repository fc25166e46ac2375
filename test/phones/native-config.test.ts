import assert from 'node:assert/strict';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { CLIENT_DIRECTORY, createScratchDirectory, runExpo } from './expo-command.ts';

const projectDirectory = await createScratchDirectory();
for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
  await cp(join(CLIENT_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });

const readProjectFile = (path) => readFile(join(projectDirectory, path), 'utf8');
const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = await readProjectFile('ios/EventCRM/Info.plist');
const entitlements = await readProjectFile('ios/EventCRM/EventCRM.entitlements');
const podProperties = JSON.parse(await readProjectFile('ios/Podfile.properties.json'));

function listPermissions({ isBlocked }) {
  return [...manifest.matchAll(/<uses-permission [^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isBlocked)
    .map(([, name]) => name)
    .sort((left, right) => left.localeCompare(right));
}

describe('Android', () => {
  test('declares only the permissions that the app uses', () => {
    assert.deepEqual(listPermissions({ isBlocked: false }), [
      'CAMERA',
      'INTERNET',
      'READ_CONTACTS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('blocks the unused permissions that libraries add', () => {
    assert.deepEqual(listPermissions({ isBlocked: true }), [
      'AD_ID',
      'BIND_GET_INSTALL_REFERRER_SERVICE',
      'RECEIVE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
    ]);
  });

  test('is left out of backups', () => {
    assert.match(manifest, /android:allowBackup="false"/);
  });

  test('allows no plain HTTP', () => {
    assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  });

  test("removes the uploader of ML Kit's usage reports", () => {
    assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
  });
});

describe('iOS', () => {
  test("asks only for camera, contacts and photos, in the app's own words", () => {
    // The development client adds LocalNetwork, and strips it again from a release build.
    const usageEntries = [
      ...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g),
    ].filter(([, name]) => name !== 'LocalNetwork');
    assert.deepEqual(
      new Set(usageEntries.map(([, name]) => name)),
      new Set(['Camera', 'Contacts', 'PhotoLibrary']),
    );
    for (const [, , text] of usageEntries) assert.match(text, /^Event CRM /);
  });

  test('has no push entitlement', () => {
    assert.doesNotMatch(entitlements, /aps-environment/);
  });

  test('may sync in the background', () => {
    assert.match(infoPlist, /<string>processing<\/string>/);
    assert.match(infoPlist, /BGTaskSchedulerPermittedIdentifiers/);
  });

  test('allows no plain HTTP', () => {
    assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('disables the network inspector, which defeats pinning', () => {
    assert.equal(podProperties.EX_DEV_CLIENT_NETWORK_INSPECTOR, 'false');
  });
});
