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
import { SettingsScreen } from '../screens/SettingsScreen';
import { Icon, type IconName } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { InboxNavigator } from './InboxNavigator';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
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
