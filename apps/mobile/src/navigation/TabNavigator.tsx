import { type ColorName, fontSize, spacing } from '@baton/design';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fetchReviewCount } from '../api/reviewQueue';
import type { TabParams } from '../routes/routes';
import { LeadsScreen } from '../screens/LeadsScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { useLiveSummary } from '../session/useLiveSummary';
import { useOverdueTaskCount } from '../tasks/useOpenTasks';
import { Icon, type IconName } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { InboxNavigator } from './InboxNavigator';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const overdueCount = useOverdueTaskCount();
  const draftCount = useLiveSummary('conversations', fetchReviewCount) ?? 0;

  function buildBadgeOptions(
    count: number,
    color: ColorName,
    accessibilityLabel: string
  ): BottomTabNavigationOptions {
    if (count === 0) {
      return {};
    }
    return {
      tabBarAccessibilityLabel: accessibilityLabel,
      tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
      tabBarBadgeStyle: [
        styles.label,
        styles.badge,
        { backgroundColor: colors[color], color: colors.onAccent },
      ],
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        // The bar's size is fixed, so enlarged labels and badges would be clipped.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSubtle,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Inbox"
        component={InboxNavigator}
        options={buildTabOptions(t('inbox.title'), 'inbox')}
      />
      <Tabs.Screen
        name="Review"
        component={ReviewScreen}
        options={{
          ...buildTabOptions(t('review.title'), 'creation'),
          ...buildBadgeOptions(draftCount, 'accent', t('review.tabLabel', { count: draftCount })),
        }}
      />
      <Tabs.Screen
        name="Tasks"
        component={TasksScreen}
        options={{
          ...buildTabOptions(t('tasks.title'), 'checkbox-marked-circle-outline'),
          ...buildBadgeOptions(overdueCount, 'danger', t('tasks.tabLabel', { overdueCount })),
        }}
      />
      <Tabs.Screen
        name="Leads"
        component={LeadsScreen}
        options={buildTabOptions(t('leads.title'), 'account-star-outline')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions(t('settings.title'), 'cog-outline')}
      />
    </Tabs.Navigator>
  );
}

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'accent' : 'textSubtle'} />
    ),
  };
}

const styles = StyleSheet.create({
  label: {
    fontFamily: 'System',
    fontSize: fontSize.badge,
    fontWeight: '700',
    // On a narrow phone, a long label needs the tab's padding too.
    marginHorizontal: -spacing.xs,
    maxWidth: '120%',
  },
  // The default position covers half of the icon.
  badge: { end: -10 },
});
