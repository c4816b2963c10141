import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Platform, StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ServicesContext} from './src/hooks/useServices';
import {WifiDraftProvider} from './src/hooks/useWifiDraft';
import {createI18n} from './src/i18n/createI18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import {RewardedAdModal} from './src/screens/diagnostics/speed/RewardedAdModal';
import {LaunchGate} from './src/screens/launch/LaunchGate';
import {createStore} from './src/store/createStore';
import {ThemeProvider} from './src/theme/ThemeProvider';

/** `services` holds every device capability; see docs/architecture.md. */
export default function App({services}) {
  const [store] = useState(() => createStore(services));
  const [i18n] = useState(() => createI18n(services.locale.getLanguageTags()));

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                {/* RootViewController.swift sets the style on iOS. */}
                {Platform.OS === 'android' && (
                  <StatusBar barStyle="light-content" />
                )}
                <ErrorBoundary>
                  <LaunchGate>
                    <WifiDraftProvider>
                      <RootNavigator />
                    </WifiDraftProvider>
                    <RewardedAdModal />
                  </LaunchGate>
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
