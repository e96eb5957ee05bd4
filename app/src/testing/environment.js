// React Native's test environment, keeping hold of the parts of Node that Expo replaces.

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.node = { fetch, FormData, Blob, Request, Response };
  }
};
