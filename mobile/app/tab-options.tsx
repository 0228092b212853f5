import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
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
      start: 20,
      end: 'auto',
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

/** A browser keeps the other tabs in the page, where the Tab key would wander into them. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column fill inert={!useIsFocused()}>
      {children}
    </Column>
  );
}

export function renderTabScene({ children }: { children: ReactNode }): ReactElement {
  return <TabScene>{children}</TabScene>;
}
