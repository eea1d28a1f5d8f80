import { t } from '@halto/contract';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { spacing } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { features } from './features';
import { showsTabBar, tabs, type Tab } from './tabs';
import type { RouteName } from './types';

interface TabButtonProps {
  tab: Tab;
  selected: boolean;
  onPress: () => void;
}

function TabButton({ tab, selected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'primary' : 'textSecondary';
  const badges = features.flatMap(feature => feature.tabBadges?.[tab.name] ?? []);

  return (
    <Touchable role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      <Icon source={tab.icon} size={24} color={color} />
      <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(`common.tabs.${tab.name}`)}
      </Text>
      <View style={styles.badge}>
        {badges.map((Badge, index) => (
          <Badge key={index} />
        ))}
      </View>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const openScreen = getFocusedRouteNameFromRoute(state.routes[state.index]);
  if (openScreen && !showsTabBar(openScreen as RouteName)) return null;

  function open(index: number): void {
    const route = state.routes[index];
    // The open tab's stack answers this event by going back to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {features.map(({ Bar }, index) => Bar && <Bar key={index} />)}
      <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={index === state.index}
            onPress={() => open(index)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.s },
  badge: { position: 'absolute', top: spacing.xs, left: '55%' },
}));
