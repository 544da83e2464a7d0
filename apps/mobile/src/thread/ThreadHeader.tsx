import type { Conversation } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCustomerTitle } from '../customers/useCustomerTitle';
import { useStackNavigation } from '../routes/useStackNavigation';
import { getFirstName } from '../rules/initials';
import { useCustomerName, useMemberName, useSession } from '../session/sessionContext';
import { Avatar } from '../ui/Avatar';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ThreadMenu } from './ThreadMenu';
import { useViewersText } from './useViewers';

// The header does not scroll, so at the largest text sizes it would leave the messages no space.
const MAX_FONT_SCALE = 1.4;

export function ThreadHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const name = useCustomerName(conversation);
  const title = useCustomerTitle(conversation);
  const assignmentText = useAssignmentText(conversation.assignee_id);
  const viewersText = useViewersText(conversation.id);
  return (
    <StackHeader trailing={<ThreadMenu conversation={conversation} />}>
      <Touchable
        accessibilityHint={t('customers.openProfile')}
        onPress={() =>
          navigation.navigate('CustomerProfile', { customerId: conversation.customer_id })
        }
        style={styles.customer}
      >
        <Avatar name={name} size={40} channel={conversation.channel_kind} />
        <View style={styles.text}>
          <Text
            role="heading"
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            variant="detail"
            color="textSubtle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {viewersText ? `${assignmentText} · ${viewersText}` : assignmentText}
          </Text>
        </View>
      </Touchable>
    </StackHeader>
  );
}

function useAssignmentText(assigneeId: string | null): string {
  const { t } = useTranslation();
  const isOwn = useSession().membership.id === assigneeId;
  const name = getFirstName(useMemberName(assigneeId));
  if (assigneeId === null) {
    return t('thread.header.unassigned');
  }
  return isOwn ? t('thread.header.assignedToYou') : t('thread.header.assignedTo', { name });
}

const styles = StyleSheet.create({
  customer: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: 48 },
  text: { flex: 1, paddingVertical: spacing.xs },
});
