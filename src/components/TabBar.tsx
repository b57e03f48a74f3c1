import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTabBarLayout } from './useTabBarLayout';

const tabIcons: Record<string, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Messages: { active: 'message-text', inactive: 'message-text-outline' },
  Location: { active: 'map-marker', inactive: 'map-marker-outline' },
  Alerts: { active: 'bell', inactive: 'bell-outline' },
  Planner: { active: 'calendar-check', inactive: 'calendar-check-outline' },
};

/** Fades out the content that scrolls behind the bar, so that no cut-off text shows under it. */
function ContentFade({ height }: { height: number }) {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.7]}
      style={[styles.fade, { height }]}
    />
  );
}

/** The floating tab bar. It is hidden on Messages, where the composer takes its position. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { bottomOffset } = useTabBarLayout();
  const routeName = state.routes[state.index]?.name;
  if (routeName === 'Messages') return null;

  return (
    <>
      {routeName !== 'Location' && (
        <ContentFade height={bottomOffset + sizes.tabBar} />
      )}
      <View role="tablist" style={[styles.bar, { bottom: bottomOffset }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icons = tabIcons[route.name];
          const badge = descriptors[route.key]?.options.tabBarBadge;
          const isAlertsTab = route.name === 'Alerts';

          function selectTab() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={
                badge
                  ? `${route.name}, ${badge} ${isAlertsTab ? 'open' : 'unread'}`
                  : route.name
              }
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={styles.iconArea}>
                {isSelected && (
                  <Gradient name="activeTab" style={styles.selection} />
                )}
                {icons && (
                  <View>
                    <Icon
                      name={isSelected ? icons.active : icons.inactive}
                      color={isSelected ? 'onFill' : 'textSecondary'}
                    />
                  </View>
                )}
                {badge ? (
                  <View
                    style={[styles.badge, isAlertsTab && styles.alertBadge]}
                  >
                    <Text variant="tab" weight="bold" color="onFill">
                      {badge}
                    </Text>
                  </View>
                ) : null}
              </View>
              <Text
                variant="tab"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                style={styles.label}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, isNarrow }) => ({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    left: isNarrow ? 10 : 15,
    right: isNarrow ? 10 : 15,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: isNarrow ? 2 : spacing.xs + 2,
    borderRadius: radii.dialog,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  iconArea: {
    width: 42,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selection: {
    position: 'absolute',
    width: 42,
    height: 36,
    borderRadius: radii.input,
  },
  label: isNarrow ? { fontSize: 11 } : {},
  badge: {
    position: 'absolute',
    top: -5,
    left: 26,
    minWidth: 22,
    height: 22,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accentFill,
  },
  alertBadge: { backgroundColor: colors.alertFill },
}));
