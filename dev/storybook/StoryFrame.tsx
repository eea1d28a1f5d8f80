import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceContext, type Device } from '../../mobile/src/device';

/** What a view may count on. It has no navigation and no server. */
export function StoryFrame({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>{children}</DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
