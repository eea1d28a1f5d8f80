import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOutbox } from '../api/outbox';
import { useProfileRecovery } from '../api/useProfileRecovery';
import { useRegionSync } from '../api/useRegionSync';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { BackContext } from '../components/ui';
import { useNotificationAccessSync } from '../hooks/useNotificationAccess';
import { useTheme } from '../theme/useTheme';
import { features, screens } from './features';
import { navigationRef } from './navigationRef';
import { TabBar } from './TabBar';
import { showsTabBar, tabs } from './tabs';
import type { RouteName, Routes, TabName, TabRoutes } from './types';
import { useFreshStart } from './useFreshStart';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, primary: colors.primary, background: colors.page },
    };
  }, [scheme, colors]);
}

interface ScreenFrameProps {
  name: RouteName;
  onBack: (() => void) | null;
  children: ReactNode;
}

function ScreenFrame({ name, onBack, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home bar.
  const remaining = useMemo(
    () => (showsTabBar(name) ? { ...insets, bottom: 0 } : insets),
    [name, insets],
  );

  return (
    <SafeAreaInsetsContext value={remaining}>
      <BackContext value={onBack}>
        <CrashBoundary>{children}</CrashBoundary>
      </BackContext>
    </SafeAreaInsetsContext>
  );
}

/** Every tab holds every screen, so a flow stays in the tab where the rider began it. */
function TabStack({ first }: { first: TabName }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={first}
      // From iOS 26 on, a swipe anywhere would go back, also one that moves a map or a slider.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ route, navigation, children }) => (
        <ScreenFrame name={route.name} onBack={route.name === first ? null : navigation.goBack}>
          {children}
        </ScreenFrame>
      )}
    >
      {[...screens].map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  useRegionSync();
  useProfileRecovery();
  useOutbox();
  useNotificationAccessSync();
  // A new key closes every screen, also one that would ask before it is left.
  const freshStarts = useFreshStart();
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      key={freshStarts}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        initialRouteName={freshStarts > 0 ? 'AccountTab' : 'PlanTab'}
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={`${name}Tab`}>
            {() => <TabStack first={name} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {features.map(({ Background }, index) => Background && <Background key={index} />)}
    </NavigationContainer>
  );
}
