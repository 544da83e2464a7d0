import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { assignConversation } from '../api/conversations';
import { hasPermission } from '../rules/permissions';
import { useCurrentMember, useIsOffline } from '../session/sessionContext';
import { useActiveMembers } from '../session/useActiveMembers';
import { useRowMutation } from '../session/useRowMutation';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface AssignSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function AssignSheet({ conversation, onClose }: AssignSheetProps): ReactNode {
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const activeMembers = useActiveMembers();
  const assign = useRowMutation('conversations', assignConversation, onClose);
  const isDisabled = useIsOffline() || assign.isBusy;
  const canAssignAnyone = hasPermission(currentMember, 'assign_anyone');
  const candidates = canAssignAnyone ? activeMembers : [currentMember];

  return (
    <Sheet title={t('thread.menu.assign')} onClose={onClose}>
      <View role="radiogroup">
        <Card>
          {candidates.map(({ id, display_name: name, role }) => (
            <ListRow
              key={id}
              avatar={<Avatar name={name} size={36} />}
              title={id === currentMember.id ? t('thread.assign.you', { name }) : name}
              subtitle={t(`common.roles.${role}`)}
              isSelected={id === conversation.assignee_id}
              isDisabled={isDisabled}
              onPress={() => assign.run(conversation.id, id)}
            />
          ))}
          <ListRow
            avatar={<IconCircle icon="account-off-outline" tone="neutral" size={36} />}
            title={t('thread.header.unassigned')}
            isSelected={conversation.assignee_id === null}
            isDisabled={isDisabled}
            onPress={() => assign.run(conversation.id, null)}
          />
        </Card>
      </View>
      {!canAssignAnyone && (
        <Text variant="detail" color="textSubtle">
          {t('thread.assign.agentHint')}
        </Text>
      )}
    </Sheet>
  );
}
