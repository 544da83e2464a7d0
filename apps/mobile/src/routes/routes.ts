import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface ImageParam {
  uri: string;
  width: number;
  height: number;
}

export type TabParams = {
  Inbox: undefined;
  Settings: undefined;
};

export type InboxStackParams = {
  Conversations: undefined;
  Search: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `messageId` opens the thread at that message instead of the latest. */
  Thread: { conversationId: string; messageId?: string };
  CropPhoto: { conversationId: string; image: ImageParam };
  PhotoViewer: { image: ImageParam; messageId?: string };
  SwitchOrganization: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const navigationRef = createNavigationContainerRef<StackParams>();
