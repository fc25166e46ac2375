import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import {
  CLIENT_DIRECTORY,
  createScratchDirectory,
  PINS,
  runExpo,
  SERVER_SETTINGS,
} from './expo-command.ts';

const TRACKING_PACKAGE_PATTERN =
  /analytics|firebase|sentry|bugsnag|datadog|amplitude|mixpanel|posthog|@segment\/|appsflyer|react-native-(adjust|branch|fbsdk)|admob|mobile-ads|onesignal|expo-(insights|observe|tracking)/;

function listTrackingPackages(paths) {
  const packageNames = paths.map(
    (path) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? '',
  );
  return packageNames.filter((name) => TRACKING_PACKAGE_PATTERN.test(name));
}

async function exportBundle(platform, settings) {
  const outputDirectory = await createScratchDirectory();
  await runExpo(
    [
      'export',
      '--platform',
      platform,
      '--no-bytecode',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { settings },
  );
  const [bundlePath] = globSync('_expo/static/js/*/*.js', { cwd: outputDirectory });
  const readOutput = (path) => readFileSync(join(outputDirectory, path), 'utf8');
  const { sections } = JSON.parse(readOutput(`${bundlePath}.map`));
  return { code: readOutput(bundlePath), sourcePaths: sections.flatMap(({ map }) => map.sources) };
}

const bundleByPlatform = {
  android: await exportBundle('android', SERVER_SETTINGS),
  ios: await exportBundle('ios', SERVER_SETTINGS),
};

for (const [platform, { code, sourcePaths }] of Object.entries(bundleByPlatform)) {
  describe(`the ${platform} bundle`, () => {
    const projectPaths = sourcePaths.filter((path) => !path.includes('node_modules/'));

    test('holds the pinned transport and its pins', () => {
      assert.ok(projectPaths.some((path) => path.endsWith('/phone/pinned-transport.ts')));
      assert.ok(PINS.every((pin) => code.includes(pin)));
    });

    test('holds nothing from dev/ or a test/', () => {
      assert.deepEqual(
        projectPaths.filter((path) => /(^|\/)(dev|test)\//.test(path)),
        [],
      );
    });

    test('holds no browser adapter', () => {
      assert.deepEqual(
        projectPaths.filter((path) => path.includes('/adapters/browser/')),
        [],
      );
    });

    test("does not hold Expo's unpinned fetch", () => {
      assert.deepEqual(
        sourcePaths.filter((path) => /expo\/.*\/fetch\//.test(path)),
        [],
      );
      assert.ok(!code.includes('ExpoFetchModule'));
    });

    test('holds no analytics or advertising SDK', () => {
      assert.deepEqual(listTrackingPackages(sourcePaths), []);
    });
  });
}

// A native module is linked into the app even when no JavaScript imports it.
test('no analytics or advertising SDK is installed', () => {
  const lockfile = JSON.parse(readFileSync(join(CLIENT_DIRECTORY, '../package-lock.json'), 'utf8'));
  assert.deepEqual(listTrackingPackages(Object.keys(lockfile.packages)), []);
});

test('a bundle with one pin is refused', async () => {
  const settings = { ...SERVER_SETTINGS, EXPO_PUBLIC_SERVER_PINS: PINS[0] };
  await assert.rejects(exportBundle('android', settings), /at least 2 distinct/);
});
