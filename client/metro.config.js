const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');
const { assertServerSettings } = require('./scripts/server-settings.mts');

// Otherwise Expo replaces the global `fetch` with its own, which certificate pinning does not cover.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Phone bundles import the generated PDF viewer, and Gradle and Xcode run no npm script first.
execFileSync(process.execPath, [require.resolve('./scripts/build-pdf-viewer.mts')]);

const config = getDefaultConfig(__dirname);

// Every phone build passes through here, whether EAS, Gradle, Xcode or `expo export` starts it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entryPoints, options, getDependencies) => {
  if (options.platform !== 'web') assertServerSettings(process.env);
  const defaults = await getTransformOptions(entryPoints, options, getDependencies);
  // A module is evaluated on first use, so a start skips the code of the screens that are not open.
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: true } };
};

// The settings are inlined into cached modules, so other values need other cache entries.
const { EXPO_PUBLIC_SERVER_URL = '', EXPO_PUBLIC_SERVER_PINS = '' } = process.env;
config.cacheVersion += EXPO_PUBLIC_SERVER_URL + EXPO_PUBLIC_SERVER_PINS;

module.exports = config;
