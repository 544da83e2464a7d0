import type { Message } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessagePhoto } from '../photos/MessagePhoto';
import { Badge } from '../ui/Badge';
import { KIND_ICONS } from './messageKinds';
import { MessageLabel } from './MessageLabel';
import { MessageText } from './MessageText';

/** Only the customer can press a template's buttons, so they are drawn as badges. */
export function TemplateContent({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MessageLabel icon={KIND_ICONS.template} text={t('messages.kinds.template')} />
      {message.attachment && <MessagePhoto message={message} />}
      <MessageText text={message.body} conversationId={message.conversation_id} />
      <View style={styles.buttons}>
        {message.content.template?.buttons.map((label, index) => (
          <Badge key={index} icon={KIND_ICONS.choice} label={label} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
