import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { STATUS_LOOKS } from '../features/watch/StatusBanner';
import { useStatus } from '../features/watch/useStatus';
import { useFrame } from '../hooks/useFrame';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { t } from '../i18n';
import { usePalette } from '../theme/context';
import { radius, space, touch } from '../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePreloadedTabs } from './usePreloadedTabs';
import { useShowWatchOnArming } from './useShowWatchOnArming';

const ICONS = {
  Boats: 'sail-boat',
  Plan: 'ruler',
  Watch: 'anchor',
  Crew: 'account-multiple',
  Settings: 'cog',
} satisfies Record<string, IconName>;

/** From any tab, one glance says that the watch is armed and how she lies. */
function StatusBadge() {
  const { card } = usePalette();
  const status = useStatus();
  if (!status) return null;
  return (
    <View style={[styles.badge, { backgroundColor: card }]}>
      <Icon name={STATUS_LOOKS[status].icon} colour={STATUS_LOOKS[status].colour} size={14} />
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { card, border, accent } = usePalette();
  const { wide } = useFrame();
  usePreloadedTabs(navigation);
  useShowWatchOnArming(navigation);
  if (useKeyboardShown()) return null;

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: card, borderColor: border, paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const tab = name as keyof typeof ICONS;
        const chosen = index === state.index;
        const colour = chosen ? 'accent' : 'muted';
        const press = () => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!chosen) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={t(`shell.tabs.${tab}`)}
            aria-selected={chosen}
            onPress={press}
            style={[styles.tab, wide && styles.wideTab, { borderColor: chosen ? accent : card }]}
          >
            <View>
              <Icon name={ICONS[tab]} size={24} colour={colour} />
              {tab === 'Watch' && <StatusBadge />}
            </View>
            <Text kind="small" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`shell.tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: 168,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 3,
  },
  wideTab: { minHeight: touch.least, flexDirection: 'row', gap: space.md },
  badge: { position: 'absolute', top: -3, right: -11, borderRadius: radius.round },
});
