import { duration } from '@baton/design';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { InboxStackParams } from '../routes/routes';
import { InboxScreen } from '../screens/InboxScreen';
import { SearchScreen } from '../screens/SearchScreen';

const Stack = createNativeStackNavigator<InboxStackParams>();

/** Search opens inside the Inbox tab, so the tab bar and the list's scroll offset stay. */
export function InboxNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'fade', animationDuration: duration.fast }}
    >
      <Stack.Screen name="Conversations" component={InboxScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
    </Stack.Navigator>
  );
}
