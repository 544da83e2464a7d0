import { fontSize } from '@baton/design';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabParams } from '../routes/routes';
import { LeadsScreen } from '../screens/LeadsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TasksScreen } from '../screens/TasksScreen';
import { useOverdueTaskCount } from '../tasks/useOpenTasks';
import { Icon, type IconName } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { InboxNavigator } from './InboxNavigator';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const overdueCount = useOverdueTaskCount();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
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
        name="Tasks"
        component={TasksScreen}
        options={{
          ...buildTabOptions(t('tasks.title'), 'checkbox-marked-circle-outline'),
          ...(overdueCount > 0 && {
            tabBarAccessibilityLabel: t('tasks.tabLabel', { overdueCount }),
            tabBarBadge: overdueCount,
            tabBarBadgeStyle: [
              styles.label,
              { backgroundColor: colors.danger, color: colors.onAccent },
            ],
          }),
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
  label: { fontSize: fontSize.badge, fontWeight: '700' },
});
