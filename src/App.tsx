import {useEffect, useState} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {FailureToast} from './components/layout/FailureToast';
import {ServicesContext, useServices} from './contexts/ServicesContext';
import {ThemeContext} from './contexts/ThemeContext';
import {WordingContext} from './contexts/WordingContext';
import {useAppSelector} from './hooks/useStore';
import {Root} from './navigation/Root';
import type {Services} from './services/Services';
import {start} from './store/lifecycle';
import {selectTheme, selectWording} from './store/selectors';
import {createStore} from './store/store';
import {darkPalette, lightPalette} from './styles/colors';

export function App({services}: {services: Services}) {
  const [store] = useState(() => createStore(services));
  useEffect(() => store.dispatch(start()), [store]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.fill}>
          <SafeAreaProvider>
            <ThemedRoot />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

function ThemedRoot() {
  const {system} = useServices();
  const theme = useAppSelector(selectTheme);
  const wording = useAppSelector(selectWording);
  const phoneTheme = useColorScheme();
  useEffect(() => system.setTheme(theme), [system, theme]);
  const dark = (theme === 'system' ? phoneTheme : theme) === 'dark';
  const palette = dark ? darkPalette : lightPalette;
  return (
    <ThemeContext value={palette}>
      <WordingContext value={wording}>
        <SafeAreaView
          edges={['left', 'right']}
          style={[styles.fill, {backgroundColor: palette.header}]}>
          <Root />
          <FailureToast />
        </SafeAreaView>
      </WordingContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
