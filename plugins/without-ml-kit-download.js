const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Removes expo-camera's request that Google Play download a barcode scanner at install. The ML Kit
 * libraries are left out by `barcodeScannerEnabled` in app.json, which has an effect only because
 * `expo.autolinking` in package.json builds expo-camera from source.
 */
module.exports = function withoutMlKitDownload(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, METADATA_NAME);
    application['meta-data'] ??= [];
    application['meta-data'].push({ $: { 'android:name': METADATA_NAME, 'tools:node': 'remove' } });
    return manifestConfig;
  });
};
