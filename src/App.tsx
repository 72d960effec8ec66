import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
// Loads Reanimated behind the splash screen. Otherwise the first Start Test tap would load it.
import 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RootNavigator } from './routes/RootNavigator';
import { LaunchScreen } from './screens/Launch/LaunchScreen';
import { StorageBanner } from './screens/shared/StorageBanner';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { openStore, type AppStore } from './store/openStore';
import { startNotificationSync } from './store/startNotificationSync';
import { colors } from './theme/colors';

export function App({ services }: { services: Services }): ReactElement {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    void openStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (store === null) return undefined;
    services.splashScreen.hideSplashScreen();
    return startNotificationSync(store);
  }, [services, store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <SafeAreaProvider>
          {store ? <LoadedApp store={store} /> : <LaunchScreen />}
        </SafeAreaProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function LoadedApp({ store }: { store: AppStore }): ReactElement {
  const [hasRecovered, setHasRecovered] = useState(false);
  return (
    <Provider store={store}>
      <DoubleTapGuard>
        <StorageBanner />
        {/* Measures the insets again, because a visible banner covers the top one. */}
        <SafeAreaProvider>
          <ErrorBoundary onReset={() => setHasRecovered(true)}>
            <RootNavigator shouldRestoreTimer={!hasRecovered} />
          </ErrorBoundary>
        </SafeAreaProvider>
      </DoubleTapGuard>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
