// The five tabs: Paper's bar along the bottom, or a rail down the side of a wide screen.

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge, BottomNavigation, Icon, Text } from 'react-native-paper';
import { AppMark } from '../components/pictures/AppMark';
import { RAIL_WIDTH, TAB_BAR_HEIGHT, useWide } from '../components/frame/layout';
import { useHasUnreadMessages } from '../features/chat';
import { useColors } from '../theme';
import { rootOf, tabs } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useWide();
  const unread = useHasUnreadMessages();

  const routes = state.routes.map(({ key, name }, index) => {
    const root = rootOf(name) ?? 'Explore';
    const title = t(`common.tabs.${root}`);
    const badge = root === 'Messages' && unread;
    const selected = index === state.index;
    const open = () => {
      const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      if (!selected && !event.defaultPrevented) navigation.navigate(name);
    };
    return {
      key,
      title,
      badge,
      selected,
      focusedIcon: tabs[root].activeIcon,
      unfocusedIcon: tabs[root].icon,
      pressable: {
        role: 'tab' as const,
        'aria-selected': selected,
        'aria-label': badge ? t('common.tabs.unread', { tab: title }) : title,
        onPress: open,
      },
    };
  });

  if (!wide) {
    return (
      <BottomNavigation.Bar
        navigationState={{ index: state.index, routes }}
        onTabPress={({ route }) => route.pressable.onPress()}
        renderTouchable={({ key, route, children }) => (
          <Pressable key={key} {...route.pressable} style={styles.barItem}>
            {children}
          </Pressable>
        )}
        renderLabel={({ route }) => (
          <Text
            variant="labelMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}>
            {route.title}
          </Text>
        )}
        safeAreaInsets={insets}
      />
    );
  }

  return (
    <View
      style={[
        styles.rail,
        {
          backgroundColor: colors.elevation.level2,
          paddingTop: insets.top,
          paddingLeft: insets.left,
        },
      ]}>
      <View style={styles.mark}>
        <AppMark size={36} />
      </View>
      <View role="tablist" aria-orientation="vertical">
        {routes.map((route) => (
          <Pressable key={route.key} {...route.pressable} style={styles.railItem}>
            <View
              style={[styles.pill, route.selected && { backgroundColor: colors.primaryContainer }]}>
              <Icon
                source={route.selected ? route.focusedIcon : route.unfocusedIcon}
                size={24}
                color={colors.onSurface}
              />
              <Badge visible={route.badge} size={8} style={styles.badge} />
            </View>
            <Text variant="labelMedium">{route.title}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  barItem: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    justifyContent: 'center',
    paddingTop: 4,
    overflow: 'hidden',
  },
  label: { textAlign: 'center' },
  rail: { alignItems: 'center' },
  mark: { height: 60, justifyContent: 'center', marginBottom: 8 },
  railItem: { width: RAIL_WIDTH, paddingVertical: 8, gap: 4, alignItems: 'center' },
  pill: { width: 56, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 2, right: 12 },
});
