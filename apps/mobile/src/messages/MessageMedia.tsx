import type { Attachment, Message } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { MessagePhoto } from '../photos/MessagePhoto';
import { PhotoFrame } from '../photos/PhotoFrame';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatFileSize } from '../rules/mediaFormat';
import { useAttachmentFile } from '../session/useAttachmentFile';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { useAudioPlayback } from './AudioPlaybackProvider';
import { DocumentCard } from './DocumentCard';
import { CardHeader, MessageCard } from './MessageCard';
import { KIND_ICONS, summarizeMessage } from './messageKinds';
import { PlaybackControls } from './PlaybackControls';

const STICKER_SIZE = 136;
const VIDEO_TILE_ASPECT_RATIO = 16 / 9;

interface MessageMediaProps {
  kind: 'image' | 'voice' | 'audio' | 'video' | 'document' | 'sticker';
  message: Message;
}

interface VideoTileProps {
  messageId: string;
  attachment: Attachment;
}

export function MessageMedia({ kind, message }: MessageMediaProps): ReactNode {
  const { id, attachment } = message;
  if (kind === 'image') {
    return <MessagePhoto message={message} />;
  }
  if (!attachment) {
    return <MissingMedia kind={kind} message={message} />;
  }
  switch (kind) {
    case 'voice':
    case 'audio':
      return <AudioMessage message={message} />;
    case 'video':
      return <VideoTile messageId={id} attachment={attachment} />;
    case 'document':
      // FlashList recycles rows, so the key keeps a running download with its own message.
      return <DocumentCard key={id} message={message} attachment={attachment} />;
    case 'sticker':
      return <Sticker message={message} />;
  }
}

function MissingMedia({ kind, message }: MessageMediaProps): ReactNode {
  const { t } = useTranslation();
  const isPending = message.media_state === 'pending';
  return (
    <MessageCard>
      <CardHeader
        icon={KIND_ICONS[kind]}
        tone="neutral"
        title={message.content.filename ?? t(`messages.kinds.${kind}`)}
        detail={t(isPending ? 'messages.media.pending' : 'messages.media.unavailable')}
        isBusy={isPending}
      />
    </MessageCard>
  );
}

function AudioMessage({ message }: { message: Message }): ReactNode {
  // A voice note is small, so it is downloaded in advance and then also plays offline.
  useAttachmentFile(message, { isEnabled: message.kind === 'voice' });
  return (
    <View style={styles.audio}>
      <PlaybackControls playback={useAudioPlayback()} message={message} />
    </View>
  );
}

function VideoTile({ messageId, attachment }: VideoTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { duration_ms: durationMs, size_bytes: sizeBytes } = attachment;
  return (
    <PhotoFrame
      uri={null}
      aspectRatio={VIDEO_TILE_ASPECT_RATIO}
      label={t('messages.player.playVideo')}
      onPress={() => navigation.navigate('VideoPlayer', { messageId })}
    >
      <IconCircle icon="play" tone="accent" size={56} />
      <Text variant="detail" color="textMuted">
        {summarizeMessage({ kind: 'video', text: '', durationMs }, t)} ·{' '}
        {formatFileSize(sizeBytes, t)}
      </Text>
    </PhotoFrame>
  );
}

function Sticker({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { uri, hasFailed, retry } = useAttachmentFile(message);
  const label = t('messages.kinds.sticker');
  if (hasFailed) {
    return (
      <MessageCard onPress={retry}>
        <CardHeader icon={KIND_ICONS.sticker} title={label} detail={t('messages.media.retry')} />
      </MessageCard>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.sticker}>
      {uri && <Image key={uri} source={{ uri }} resizeMode="contain" style={styles.sticker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  audio: { minWidth: 216 },
  sticker: { height: STICKER_SIZE, width: STICKER_SIZE },
});
