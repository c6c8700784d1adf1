import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ServicesContext } from './src/hooks/useServices';
import { RootView } from './src/navigation/RootView';
import { SettingsProvider } from './src/navigation/SettingsProvider';
import { startApp } from './src/redux/start-app';
import { getAppStore } from './src/redux/store';
import type { Services } from './src/services/services';

export function App({ services }: { services: Services }): ReactNode {
  const store = getAppStore(services);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void store.ready.then(() => setIsReady(true));
  }, [store]);

  useEffect(() => {
    if (isReady) {
      services.system.hideSplashScreen();
      return startApp(store, services);
    }
  }, [isReady, services, store]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <SettingsProvider>
              <ErrorBoundary
                onError={error =>
                  services.logger.logError('Rendering failed', error)
                }
              >
                <RootView />
              </ErrorBoundary>
            </SettingsProvider>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
