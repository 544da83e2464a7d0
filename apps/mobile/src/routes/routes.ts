import type { KnowledgeProposal } from '@baton/contracts';
import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

interface ImageParam {
  uri: string;
  width: number;
  height: number;
}

export interface NewTaskDefaults {
  customerId?: string;
  /** Shown while the store does not hold the customer. */
  customerName?: string | null;
  leadId?: string;
  initialTitle?: string;
}

export type TabParams = {
  Inbox: undefined;
  Review: undefined;
  Tasks: undefined;
  Leads: undefined;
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
  VideoPlayer: { messageId: string };
  CustomerProfile: { customerId: string };
  CustomerEditor: { customerId: string };
  AddNote: { customerId: string; conversationId?: string };
  /** Without `taskId`, it creates a task. */
  TaskEditor: { taskId?: string } & NewTaskDefaults;
  Lead: { leadId: string };
  /** Without `leadId`, it creates a lead, filled in from the customer if there is one. */
  LeadEditor: { leadId?: string; customerId?: string };
  Readiness: undefined;
  EntryPicker: { draftId: string };
  RememberAnswer: { draftId: string; answer: string; customerName: string };
  Proposals: undefined;
  ProposalEditor: { proposal: KnowledgeProposal };
  SwitchOrganization: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const navigationRef = createNavigationContainerRef<StackParams>();
