// Paper's plugin leaves the components that we do not use out of the bundles.

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
