import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from './design-system';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { i18n } from './shared/i18n';
import { useAppSelector } from './shared/redux/hooks';
import { selectPreferences } from './shared/redux/preferencesSlice';
import { createStore } from './shared/redux/store';
import type { DeviceServices } from './shared/services/DeviceServices';

export function App({ services }: { services: DeviceServices }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemedApp />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}

function ThemedApp() {
  const systemScheme = useColorScheme();
  const { theme } = useAppSelector(selectPreferences);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <ThemeProvider isDark={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <RootNavigator />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
