import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { action } from 'storybook/actions';
import { BackContext } from '../../mobile/src/components/ui';
import { DeviceContext, type Device } from '../../mobile/src/device';
import type { Theme } from '../../mobile/src/theme/tokens';
import { ThemeProvider, useTheme } from '../../mobile/src/theme/useTheme';

/** Shows round a story that is less than a screen. */
function Page({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>{children}</View>;
}

/** What a view may count on. It has no navigation and no server. */
export function StoryFrame({
  device,
  scheme,
  isTab,
  children,
}: {
  device: Device;
  scheme?: Theme['scheme'];
  /** A tab's first screen has no way back. */
  isTab?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <ThemeProvider scheme={scheme}>
            <BackContext value={isTab ? null : action('back')}>
              <Page>{children}</Page>
            </BackContext>
          </ThemeProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
