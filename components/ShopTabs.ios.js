// The system's own tab bar on iOS.
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { TABS } from '../constants/tabs.js';
import { useAttentionBadge } from '../hooks/useQueueState.js';
import { useServerBadge } from '../hooks/useServerState.js';
import { useWaitingBadge } from '../hooks/useWaitingBadge.js';
import { shellWords } from '../locales/shell.js';
import { usePalette } from './kit/index.js';

export function ShopTabs({ supervisor }) {
  const badges = {
    jobs: useWaitingBadge(),
    profile: useAttentionBadge(),
    setup: useServerBadge(supervisor),
  };
  return (
    <NativeTabs tintColor={usePalette().primary.ink} disableTransparentOnScrollEdge>
      {TABS.map(({ name, symbol, supervisors }) => (
        // Screen keeps clear of the bar itself. Hiding a trigger remounts the tabs, which only a
        // change of role does.
        <NativeTabs.Trigger
          key={name}
          name={name}
          hidden={supervisors && !supervisor}
          disableAutomaticContentInsets
        >
          <NativeTabs.Trigger.Label>{shellWords.tabs[name]}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={symbol} />
          {name in badges && (
            <NativeTabs.Trigger.Badge hidden={!badges[name]}>
              {badges[name] && String(badges[name])}
            </NativeTabs.Trigger.Badge>
          )}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
