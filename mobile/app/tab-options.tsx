import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/theme';

export function useTabBarLook(): BottomTabNavigationOptions {
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { ...TEXT_STYLES.tab, fontWeight: 'normal' },
    tabBarBadgeStyle: {
      fontFamily: TEXT_STYLES.tag.fontFamily,
      fontSize: 11,
      end: -12,
      color: colors.white,
      backgroundColor: colors.dangerFill,
    },
    tabBarStyle: { height: 58 + bottom, paddingTop: 2 },
  };
}

export function tabOptions(title: string, icon: IconName, waiting = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'accent' : 'muted'} />
    ),
    tabBarBadge: waiting || undefined,
    tabBarAccessibilityLabel: waiting ? `${title}, ${waiting} waiting` : title,
  };
}
