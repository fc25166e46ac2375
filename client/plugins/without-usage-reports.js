const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UPLOADER_REGISTRY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * expo-camera scans codes with ML Kit on Android, which reports usage to Google and has no setting
 * against it. Without this service it finds no uploader for its reports.
 */
module.exports = function withoutUsageReports(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== UPLOADER_REGISTRY_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': UPLOADER_REGISTRY_SERVICE, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};
