import type { Message } from '@baton/contracts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MessageText } from './MessageText';

/** The text of a photo or a video that fills the screen. A long one scrolls. */
export function MediaCaption({ message }: { message: Message }): ReactNode {
  return (
    <ScrollView style={styles.caption}>
      <MessageText text={message.body} conversationId={message.conversation_id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  caption: { maxHeight: 116 },
});
