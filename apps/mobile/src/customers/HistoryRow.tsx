import type { Conversation } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePreviewText } from '../inbox/usePreviewText';
import { useNow } from '../native/useNow';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatTimeOrDay } from '../rules/timeFormat';
import { AvatarRow, RowLine } from '../ui/AvatarRow';
import { IconCircle } from '../ui/IconCircle';
import { ModeBadge } from '../ui/ModeBadge';
import { Text } from '../ui/Text';

const CHANNEL_TONES = { whatsapp: 'success', web: 'accent' } as const;

export function HistoryRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const time = formatTimeOrDay(conversation.last_message_at, useNow('day'), t);
  const previewText = usePreviewText(conversation);
  const { id: conversationId, channel_kind: kind, status, mode } = conversation;
  return (
    <AvatarRow
      avatar={<IconCircle icon={kind} tone={CHANNEL_TONES[kind]} size={48} />}
      onPress={() => navigation.navigate('Thread', { conversationId })}
    >
      <RowLine
        trailing={
          <Text variant="detail" color="textSubtle">
            {time}
          </Text>
        }
      >
        <Text variant="rowTitle">
          {t(`customers.history.${status}`, { channel: t(`common.channels.${kind}`) })}
        </Text>
      </RowLine>
      <Text color="textSubtle" numberOfLines={1}>
        {previewText}
      </Text>
      <View style={styles.mode}>
        <ModeBadge mode={mode} />
      </View>
    </AvatarRow>
  );
}

const styles = StyleSheet.create({
  mode: { alignItems: 'flex-start', marginTop: spacing.xs },
});
