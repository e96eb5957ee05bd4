// Expo's bundler settings, with lighter stand-ins for what the browser does not need.

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser draws icons from a subset of the font, and needs no table of 7,000 names.
const glyph = { type: 'sourceFile', filePath: require.resolve('./src/theme/Glyph.web.tsx') };
const browserModules = new Map([
  ['@expo/vector-icons/MaterialCommunityIcons', glyph],
  ['react-native-vector-icons/MaterialCommunityIcons', glyph],
]);

config.resolver.resolveRequest = (context, name, platform) =>
  (platform === 'web' && browserModules.get(name)) ||
  context.resolveRequest(context, name, platform);

// These settings are written into the code, so a cached file must not outlive their values.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = config;
