import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AudioPlaybackProvider } from '../messages/AudioPlaybackProvider';
import { navigationRef, type StackParams } from '../routes/routes';
import { AddNoteScreen } from '../screens/AddNoteScreen';
import { CropPhotoScreen } from '../screens/CropPhotoScreen';
import { CustomerEditorScreen } from '../screens/CustomerEditorScreen';
import { CustomerProfileScreen } from '../screens/CustomerProfileScreen';
import { EntryPickerScreen } from '../screens/EntryPickerScreen';
import { LeadEditorScreen } from '../screens/LeadEditorScreen';
import { LeadScreen } from '../screens/LeadScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { ProposalEditorScreen } from '../screens/ProposalEditorScreen';
import { ProposalsScreen } from '../screens/ProposalsScreen';
import { ReadinessScreen } from '../screens/ReadinessScreen';
import { RememberAnswerScreen } from '../screens/RememberAnswerScreen';
import { SwitchOrganizationScreen } from '../screens/SwitchOrganizationScreen';
import { TaskEditorScreen } from '../screens/TaskEditorScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { VideoPlayerScreen } from '../screens/VideoPlayerScreen';
import { useColors, useThemeName } from '../ui/theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();
// From iOS 26, a swipe anywhere on a screen goes back, which would interrupt a pan.
const PAN_OPTIONS = { fullScreenGestureEnabled: false };
const PHOTO_OPTIONS = { ...PAN_OPTIONS, animation: 'fade' } as const;

export function StackNavigator(): ReactNode {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children }) => <AudioPlaybackProvider>{children}</AudioPlaybackProvider>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Thread" component={ThreadScreen} options={PAN_OPTIONS} />
        <Stack.Screen name="CropPhoto" component={CropPhotoScreen} options={PHOTO_OPTIONS} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={PHOTO_OPTIONS} />
        <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} options={PHOTO_OPTIONS} />
        <Stack.Screen name="CustomerProfile" component={CustomerProfileScreen} />
        <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
        <Stack.Screen name="AddNote" component={AddNoteScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="Lead" component={LeadScreen} />
        <Stack.Screen name="LeadEditor" component={LeadEditorScreen} />
        <Stack.Screen name="Readiness" component={ReadinessScreen} />
        <Stack.Screen name="EntryPicker" component={EntryPickerScreen} />
        <Stack.Screen name="RememberAnswer" component={RememberAnswerScreen} />
        <Stack.Screen name="Proposals" component={ProposalsScreen} />
        <Stack.Screen name="ProposalEditor" component={ProposalEditorScreen} />
        <Stack.Screen name="SwitchOrganization" component={SwitchOrganizationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { accent, background, surface, text, border, danger } = useColors();
  return {
    dark: useThemeName() === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}
