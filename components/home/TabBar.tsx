import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ScreenToastOutlet } from '@/components/layout/ScreenToastOutlet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useUnreadMessageCount } from '@/hooks/inbox/useUnreadMessageCount';
import { useHaptics } from '@/hooks/useHaptics';
import { setPanelPosition, usePanelStore, type PanelPosition } from '@/stores/panelStore';

import { useKeyboardOverlap, useTabBarHeight } from './tabBarMetrics';

const TABS = [
  { routeName: 'index', labelKey: 'home.tabs.chat', icon: 'chatbubble-ellipses' },
  { routeName: 'plan', labelKey: 'home.tabs.plan', icon: 'calendar-clear' },
  { routeName: 'file', labelKey: 'home.tabs.file', icon: 'folder-open' },
  { routeName: 'inbox', labelKey: 'home.tabs.inbox', icon: 'mail' },
  { routeName: 'more', labelKey: 'home.tabs.more', icon: 'grid' },
] as const;

const MAX_BADGE_COUNT = 99;

function getOpeningPosition(routeName: string | undefined): PanelPosition {
  return routeName === 'index' ? 'lowered' : 'raised';
}

function Badge({ count }: { count: number }): ReactElement {
  return (
    <View className="absolute -top-1.5 left-3.5 min-w-[17px] items-center rounded-full bg-danger px-1 py-px">
      <Text variant="tag" color="on-dark" numberOfLines={1} maxFontSizeMultiplier={1}>
        {Math.min(count, MAX_BADGE_COUNT)}
      </Text>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const unreadCount = useUnreadMessageCount();
  const height = useTabBarHeight();
  const keyboardOverlap = useKeyboardOverlap();
  const keyboardSpacerStyle = useAnimatedStyle(() => ({ height: keyboardOverlap.get() }));
  const isPanelRaised = usePanelStore(({ position }) => position === 'raised');
  const selectedRouteName = state.routes[state.index]?.name;

  useEffect(() => setPanelPosition(getOpeningPosition(selectedRouteName)), [selectedRouteName]);

  function selectTab(routeName: string): void {
    haptics.playSelection();
    setPanelPosition(getOpeningPosition(routeName));
    navigation.navigate(routeName);
  }

  return (
    <>
      {isPanelRaised && <ScreenToastOutlet layer="screen" />}
      <Animated.View style={keyboardSpacerStyle} />
      <View role="tablist" className="flex-row border-t border-border bg-card px-1.5" style={{ height }}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = routeName === selectedRouteName;
          const badgeCount = routeName === 'inbox' ? unreadCount : 0;
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              aria-label={
                badgeCount > 0 ? t('home.tabs.withUnread', { name: t(labelKey), count: badgeCount }) : t(labelKey)
              }
              onPress={() => selectTab(routeName)}
              className="flex-1 items-center gap-0.5 pt-2 active:opacity-60"
            >
              <View>
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  size={23}
                  color={isSelected ? 'primary' : 'secondary'}
                />
                {badgeCount > 0 && <Badge count={badgeCount} />}
              </View>
              <Text
                variant={isSelected ? 'tag' : 'tab'}
                color={isSelected ? 'primary' : 'secondary'}
                maxFontSizeMultiplier={1.2}
              >
                {t(labelKey)}
              </Text>
              <View className={`h-0.5 w-[18px] rounded-full ${isSelected ? 'bg-primary' : 'bg-transparent'}`} />
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
