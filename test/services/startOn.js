/** Forgets every loaded module, as a new process on that phone would. */
export function startOn(platform) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = platform;
  return reactNative;
}
