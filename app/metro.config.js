const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Rooted where Expo is run, so that another entry point can bundle the app the same way.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: require.resolve('./global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
