// The tab bar on Android and the web: translucent, with outline icons.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH, TAB_BAR_HEIGHT } from '../constants/measures.js';
import { TABS } from '../constants/tabs.js';
import { INTER } from '../constants/typeScale.js';
import { TabBarContext } from '../contexts/TabBarContext.js';
import { useAttentionBadge } from '../hooks/useQueueState.js';
import { useServerBadge } from '../hooks/useServerState.js';
import { shellWords } from '../locales/shell.js';
import { Icon, usePalette } from './kit/index.js';

export function ShopTabs({ supervisor }) {
  const palette = usePalette();
  const badges = { profile: useAttentionBadge(), setup: useServerBadge(supervisor) };
  const { bottom } = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - READABLE_WIDTH) / 2);
  const options = {
    headerShown: false,
    tabBarActiveTintColor: palette.primary.ink,
    tabBarInactiveTintColor: palette.neutral.ink,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: {
      backgroundColor: palette.danger.ink,
      color: palette.surface,
      fontFamily: INTER.semibold,
    },
    tabBarStyle: {
      position: 'absolute',
      elevation: 0,
      height: TAB_BAR_HEIGHT + bottom,
      paddingHorizontal: margin,
      backgroundColor: palette.tabBar,
    },
  };
  return (
    <TabBarContext value={TAB_BAR_HEIGHT}>
      <Tabs screenOptions={options}>
        {TABS.map(({ name, icon, supervisors }) => (
          <Tabs.Protected key={name} guard={supervisor || !supervisors}>
            <Tabs.Screen
              name={name}
              options={{
                title: shellWords.tabs[name],
                tabBarAccessibilityLabel: shellWords.tabs[name],
                tabBarBadge: badges[name],
                tabBarIcon: ({ color }) => <Icon name={icon} size={26} color={color} />,
              }}
            />
          </Tabs.Protected>
        ))}
      </Tabs>
    </TabBarContext>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: INTER.semibold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
});
