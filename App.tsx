import { useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogProvider } from './src/components/DialogProvider';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { layout } from './src/components/layout.styles';
import { DevicesContext, ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createAppStore } from './src/redux/store';
import { StartupScreen } from './src/screens/Startup/StartupScreen';
import { createRuntime } from './src/services/runtime';
import type { Devices, DeviceViews } from './src/types/devices';

/** Starts the services at once, since a background launch never renders the returned component. */
export function createApp(devices: Devices & DeviceViews, safeAreaMetrics: Metrics | null) {
  const store = createAppStore();
  const runtime = createRuntime(devices);
  runtime.start();

  function App() {
    const state = useSyncExternalStore(runtime.subscribe, runtime.getState);
    return (
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider initialMetrics={safeAreaMetrics}>
          <Provider store={store}>
            <DevicesContext value={devices}>
              <DialogProvider>
                {state.status === 'ready' ? (
                  <ServicesContext value={state.services}>
                    <ErrorBoundary>
                      <RootNavigator />
                    </ErrorBoundary>
                  </ServicesContext>
                ) : (
                  <StartupScreen
                    failure={state.status === 'failed' ? state : null}
                    runtime={runtime}
                  />
                )}
              </DialogProvider>
            </DevicesContext>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, runtime };
}
