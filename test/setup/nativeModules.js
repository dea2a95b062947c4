import 'react-native-gesture-handler/jestSetup';
import {Platform, ReactNativeVersion} from 'react-native';

// The preset reports version 1000, which sends libraries down their legacy paths.
Platform.constants.reactNativeVersion = ReactNativeVersion;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
