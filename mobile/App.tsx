import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { connectApi } from './src/api/client';
import { driveQueriesBy, queryClient } from './src/api/queryClient';
import { ConfirmHost } from './src/components/ui/confirm';
import { ToastHost } from './src/components/ui/toast';
import { DeviceContext, type Device } from './src/device';
import { followLocationPermission } from './src/hooks/useLocation';
import { speakOneOf } from './src/language';
import { AppNavigator } from './src/navigation/AppNavigator';
import { requestSignIn } from './src/navigation/requestSignIn';
import { restoreSession } from './src/store/session';
import { loadStoredStores } from './src/store/storedStore';
import { ThemeProvider } from './src/theme/useTheme';

interface AppProps {
  device: Device;
  apiUrl: string;
}

/** Reads the phone alone, so the app opens as quickly with no network as with one. */
async function prepare({ device, apiUrl }: AppProps): Promise<void> {
  speakOneOf(device.languages());
  connectApi({ url: apiUrl, onUnauthorized: requestSignIn });
  driveQueriesBy(device);

  await loadStoredStores();
  await Promise.allSettled([
    restoreSession(device.keystore),
    followLocationPermission(device.location),
  ]);
}

export function App({ device, apiUrl }: AppProps): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void prepare({ device, apiUrl }).then(() => setIsReady(true));
  }, [device, apiUrl]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <AppNavigator />
              <ConfirmHost />
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
