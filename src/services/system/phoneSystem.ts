import {
  Appearance,
  AppState,
  BackHandler,
  Linking,
  Platform,
  type AppStateStatus,
} from 'react-native';
import {createLinkInbox} from '../linkInbox';
import type {System} from './System';

function onAppState(states: AppStateStatus[], listener: () => void) {
  const subscription = AppState.addEventListener('change', state => {
    if (states.includes(state)) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Reads the launching link, so create one for each launch. */
export function createPhoneSystem(): System {
  const launchLink = createLinkInbox();
  Linking.getInitialURL().then(url => url && launchLink.deliver(url));

  return {
    pausesUnusedApps: Platform.OS === 'android',
    openAppSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    setTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    onForeground: listener => onAppState(['active'], listener),
    // An iOS app that is closed from the switcher may get no further than inactive.
    onBackground: listener => onAppState(['inactive', 'background'], listener),

    onLink(listener) {
      const stopWaiting = launchLink.subscribe(listener);
      const laterLinks = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => {
        stopWaiting();
        laterLinks.remove();
      };
    },

    onBackPress(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        listener,
      );
      return () => subscription.remove();
    },
  };
}
