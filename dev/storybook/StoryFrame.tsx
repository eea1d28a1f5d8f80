import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext, type Device } from '../../mobile/src/device';
import type { Theme } from '../../mobile/src/theme/tokens';
import { ThemeProvider } from '../../mobile/src/theme/useTheme';

/** What a view may count on. It has no navigation and no server. */
export function StoryFrame({
  device,
  scheme,
  children,
}: {
  device: Device;
  scheme?: Theme['scheme'];
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
