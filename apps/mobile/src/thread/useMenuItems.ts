import type { Conversation } from '@baton/contracts';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../routes/useStackNavigation';
import { hasPermission, isAssignedToColleague } from '../rules/permissions';
import { useCurrentMember } from '../session/sessionContext';
import type { IconName } from '../ui/Icon';
import { useCloseConversation } from './useCloseConversation';
import { useTakeControl } from './useTakeControl';

export type SheetName = 'menu' | 'assign' | 'changeMode' | 'returnToAutomation';

export interface MenuItem {
  icon: IconName;
  title: string;
  isAvailable: boolean;
  onPress: () => void;
}

export function useMenuItems(
  conversation: Conversation,
  openSheet: (name: SheetName) => void
): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const member = useCurrentMember();
  const takeControl = useTakeControl(conversation);
  const close = useCloseConversation(() => navigation.isFocused() && navigation.goBack());
  const customerId = conversation.customer_id;
  const isOpen = conversation.status === 'open';
  const isHuman = conversation.mode === 'human';
  const belongsToColleague = isAssignedToColleague(conversation, member);
  const canChangeMode = isOpen && hasPermission(member, 'change_mode');

  return [
    {
      icon: 'hand-back-right-outline',
      title: t('thread.control.take'),
      isAvailable: isOpen && isHuman && belongsToColleague,
      onPress: takeControl.run,
    },
    {
      icon: 'account-arrow-right-outline',
      title: t('thread.menu.assign'),
      isAvailable: !belongsToColleague || hasPermission(member, 'assign_anyone'),
      onPress: () => openSheet('assign'),
    },
    {
      icon: 'note-plus-outline',
      title: t('notes.add'),
      isAvailable: true,
      onPress: () =>
        navigation.navigate('AddNote', { customerId, conversationId: conversation.id }),
    },
    {
      icon: 'calendar-plus',
      title: t('tasks.add'),
      isAvailable: true,
      onPress: () =>
        navigation.navigate('TaskEditor', { customerId, customerName: conversation.customer_name }),
    },
    {
      icon: 'account-star-outline',
      title: t('leads.create'),
      isAvailable: hasPermission(member, 'manage_leads'),
      onPress: () => navigation.navigate('LeadEditor', { customerId }),
    },
    {
      icon: 'swap-horizontal',
      title: t('thread.menu.changeMode'),
      isAvailable: canChangeMode,
      onPress: () => openSheet('changeMode'),
    },
    {
      icon: 'lightning-bolt-outline',
      title: t('thread.menu.returnToAutomation'),
      isAvailable: canChangeMode && isHuman,
      onPress: () => openSheet('returnToAutomation'),
    },
    {
      icon: 'check',
      title: t('thread.menu.close'),
      isAvailable: isOpen,
      onPress: () => close.run(conversation.id),
    },
  ];
}
