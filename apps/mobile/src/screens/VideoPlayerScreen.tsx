import type { Message } from '@baton/contracts';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaCaption } from '../messages/MediaCaption';
import { createPlayback, type Playback } from '../messages/playback';
import { PlaybackControls } from '../messages/PlaybackControls';
import { PlaybackOutput } from '../messages/PlaybackOutput';
import { DarkScreen } from '../photos/DarkScreen';
import type { ScreenProps } from '../routes/routes';
import { useStackNavigation } from '../routes/useStackNavigation';
import { useStoredRow } from '../session/sessionContext';
import { BottomBar } from '../ui/BottomBar';
import { EmptyState } from '../ui/EmptyState';
import { StackHeader } from '../ui/StackHeader';

export function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>): ReactNode {
  const { t } = useTranslation();
  const message = useStoredRow('messages', route.params.messageId);
  const conversation = useStoredRow('conversations', message?.conversation_id ?? null);
  return (
    <DarkScreen>
      <StackHeader title={t('messages.kinds.video')} />
      {conversation && message?.attachment ? (
        <VideoPlayer message={message} />
      ) : (
        <EmptyState
          icon="video-off-outline"
          tone="neutral"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        />
      )}
    </DarkScreen>
  );
}

function VideoPlayer({ message }: { message: Message }): ReactNode {
  const navigation = useStackNavigation();
  const [playback] = useState(() => startPlayback(message));
  useEffect(() => navigation.addListener('blur', playback.pauseTrack), [navigation, playback]);
  return (
    <>
      <View style={styles.video}>
        <PlaybackOutput playback={playback} />
      </View>
      <BottomBar>
        {message.body !== '' && <MediaCaption message={message} />}
        <PlaybackControls playback={playback} message={message} />
      </BottomBar>
    </>
  );
}

function startPlayback(message: Message): Playback {
  const playback = createPlayback();
  playback.playMessage(message);
  return playback;
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
