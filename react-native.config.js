module.exports = {
  dependencies: {
    // iOS uses the built-in Share. This library's iOS code refers to the photo
    // library, for which the App Store would demand a purpose string.
    'react-native-share': {platforms: {ios: null}},
  },
};
