const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/app/styles/global.css',
  // Otherwise every build rewrites tsconfig.json.
  disableTypeScriptGeneration: true,
});
