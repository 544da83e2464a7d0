import type { Conversation } from '@baton/contracts';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { WindowClosedNotice } from '../messages/ReplyWindowStatus';
import { useIsWindowClosed } from '../messages/useReplyWindow';
import { AttachPhotoButton } from '../photos/AttachPhotoButton';
import { ComposerPhoto } from '../photos/ComposerPhoto';
import { MAX_WHATSAPP_CAPTION_LENGTH } from '../rules/limits';
import { SavedReplyPicker } from '../savedReplies/SavedReplyPicker';
import { useOrganizationState, useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import {
  clearComposer,
  SAVED_REPLIES_COMMAND,
  selectComposer,
  updateComposer,
} from '../state/composers';
import { IconButton } from '../ui/IconButton';
import { ComposerInput } from './ComposerInput';

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { store, outbox } = useSession();
  const inputRef = useRef<TextInput>(null);
  const conversationId = conversation.id;
  const { text, photo } = useOrganizationState(state => selectComposer(state, conversationId));
  const isWindowClosed = useIsWindowClosed(conversation);
  const isWhatsAppCaption = photo !== undefined && conversation.channel_kind === 'whatsapp';
  const hasContent = text.trim() !== '' || photo !== undefined;

  function removePhoto(): void {
    updateComposer(store, conversationId, { photo: undefined });
  }

  function openSavedReplies(): void {
    updateComposer(store, conversationId, { text: SAVED_REPLIES_COMMAND });
    inputRef.current?.focus();
  }

  const send = useAction(async () => {
    await outbox.enqueueMessage({ conversationId, body: text.trim(), photo });
    removePhoto();
    clearComposer(store, conversationId, text);
  });

  return (
    <>
      {isWindowClosed && <WindowClosedNotice conversation={conversation} />}
      <SavedReplyPicker conversation={conversation} text={text} />
      {photo && <ComposerPhoto photo={photo} onRemove={removePhoto} />}
      <ComposerInput
        ref={inputRef}
        label={t('thread.composer.label')}
        text={text}
        onChangeText={newText => updateComposer(store, conversationId, { text: newText })}
        canSend={!isWindowClosed && hasContent && text !== SAVED_REPLIES_COMMAND}
        onSend={send.run}
        maxLength={isWhatsAppCaption ? MAX_WHATSAPP_CAPTION_LENGTH : undefined}
        leading={<AttachPhotoButton conversationId={conversationId} isDisabled={isWindowClosed} />}
        trailing={
          text === '' &&
          !isWindowClosed && (
            <IconButton
              variant="subtle"
              icon="message-flash-outline"
              label={t('savedReplies.title')}
              onPress={openSavedReplies}
            />
          )
        }
      />
    </>
  );
}
