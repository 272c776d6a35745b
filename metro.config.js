const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// inlineRem defaults to 14 on native; Tailwind's spacing scale assumes 16.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
