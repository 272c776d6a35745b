const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CONFIG_CHANGES = ['fontScale', 'fontWeightAdjustment'];

/**
 * Keeps the Android activity alive when the system font size or weight changes. Recreating it
 * discards the typed text, and expo-speech shuts its engine down for the rest of the process.
 */
module.exports = function withFontConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const names = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...names].join('|');
    return manifestConfig;
  });
};
