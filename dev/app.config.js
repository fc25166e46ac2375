const { expo } = require('../client/app.json');

const { name, slug, scheme, version, userInterfaceStyle, platforms, web, experiments } = expo;

// The slug and the application ids let Expo open this project in a development build of client/.
// Icons and plugins are left out, because their paths are relative to client/.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms,
  web,
  experiments,
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
};
