import type { Conversation } from '@baton/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../routes/useStackNavigation';
import { hasPermission, isAssignedToColleague } from '../rules/permissions';
import { OfflineTooltip } from '../session/OfflineTooltip';
import { useCurrentMember, useIsOffline } from '../session/sessionContext';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { MODES } from '../ui/ModeBadge';
import { Sheet } from '../ui/Sheet';
import { AssignSheet } from './AssignSheet';
import { ModeSheet } from './ModeSheet';
import { useCloseConversation } from './useCloseConversation';
import { useTakeControl } from './useTakeControl';

type SheetName = 'menu' | 'assign' | 'changeMode' | 'returnToAutomation';

interface MenuItem {
  icon: IconName;
  title: string;
  isAvailable: boolean;
  onPress: () => void;
}

export function ThreadMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const items = useMenuItems(conversation, setSheetName).filter(item => item.isAvailable);

  function closeSheet(): void {
    setSheetName(null);
  }

  function selectItem(item: MenuItem): void {
    closeSheet();
    item.onPress();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('thread.header.menu')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <Sheet title={t('thread.menu.title')} onClose={closeSheet}>
          <OfflineTooltip>
            <Card>
              {items.map(item => (
                <ListRow
                  key={item.title}
                  icon={item.icon}
                  title={item.title}
                  isDisabled={isOffline}
                  onPress={() => selectItem(item)}
                />
              ))}
            </Card>
          </OfflineTooltip>
        </Sheet>
      )}
      {sheetName === 'assign' && <AssignSheet conversation={conversation} onClose={closeSheet} />}
      {(sheetName === 'changeMode' || sheetName === 'returnToAutomation') && (
        <ModeSheet
          title={t(`thread.menu.${sheetName}`)}
          modes={sheetName === 'changeMode' ? MODES : ['training', 'automation']}
          conversation={conversation}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function useMenuItems(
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
      onPress: () => navigation.navigate('TaskEditor', { customerId }),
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
