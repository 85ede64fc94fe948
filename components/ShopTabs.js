// The tab bar on Android and the web: translucent, with outline icons. On a wide screen it stands
// at the side, since height is what a table is short of.
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsFocused } from 'expo-router';
import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RAIL_WIDTH, READABLE_WIDTH, TAB_BAR_HEIGHT } from '../constants/measures.js';
import { TABS } from '../constants/tabs.js';
import { INTER } from '../constants/typeScale.js';
import { TabBarContext } from '../contexts/TabBarContext.js';
import { useAttentionBadge } from '../hooks/useQueueState.js';
import { useRoom } from '../hooks/useRoom.js';
import { useServerBadge } from '../hooks/useServerState.js';
import { useWaitingBadge } from '../hooks/useWaitingBadge.js';
import { shellWords } from '../locales/shell.js';
import { Icon, usePalette } from './kit/index.js';

// The navigator draws its bar again at every move, though a screen on top of the tabs hides it.
const Bar = memo(BottomTabBar, (_, { covered }) => covered);

export function ShopTabs({ supervisor }) {
  const covered = !useIsFocused();
  const palette = usePalette();
  const badges = {
    jobs: useWaitingBadge(),
    profile: useAttentionBadge(),
    setup: useServerBadge(supervisor),
  };
  const { bottom } = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - READABLE_WIDTH) / 2);
  const { desk } = useRoom();
  const badge = (tone) => ({
    backgroundColor: palette[tone].ink,
    color: palette.surface,
    fontFamily: INTER.semibold,
  });
  const rail = {
    tabBarPosition: 'left',
    tabBarVariant: 'material',
    tabBarActiveBackgroundColor: palette.primary.tint,
    tabBarStyle: { width: RAIL_WIDTH, minWidth: RAIL_WIDTH, backgroundColor: palette.surface },
  };
  const options = {
    headerShown: false,
    tabBarActiveTintColor: palette.primary.ink,
    tabBarInactiveTintColor: palette.neutral.ink,
    tabBarLabelPosition: 'below-icon',
    // The bar's height is fixed, so larger labels would be cut off.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarStyle: {
      position: 'absolute',
      elevation: 0,
      height: TAB_BAR_HEIGHT + bottom,
      paddingHorizontal: margin,
      backgroundColor: palette.tabBar,
    },
    ...(desk && rail),
  };
  return (
    <TabBarContext value={desk ? 0 : TAB_BAR_HEIGHT}>
      <Tabs screenOptions={options} tabBar={(bar) => <Bar {...bar} covered={covered} />}>
        {TABS.map(({ name, icon, supervisors }) => (
          <Tabs.Protected key={name} guard={supervisor || !supervisors}>
            <Tabs.Screen
              name={name}
              options={{
                title: shellWords.tabs[name],
                tabBarAccessibilityLabel: shellWords.tabs[name],
                tabBarBadge: badges[name],
                tabBarBadgeStyle: badge(name === 'jobs' ? 'primary' : 'danger'),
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
