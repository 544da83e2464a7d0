import type { Message } from '@baton/contracts';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaCaption } from '../messages/MediaCaption';
import { MediaHeader } from '../messages/MediaHeader';
import { MediaNotFound } from '../messages/MediaNotFound';
import { createPlayback, type Playback } from '../messages/playback';
import { PlaybackControls } from '../messages/PlaybackControls';
import { PlaybackOutput } from '../messages/PlaybackOutput';
import { DarkScreen } from '../photos/DarkScreen';
import type { ScreenProps } from '../routes/routes';
import { useStackNavigation } from '../routes/useStackNavigation';
import { useStoredRow } from '../session/sessionContext';
import { BottomBar } from '../ui/BottomBar';

export function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>): ReactNode {
  const message = useStoredRow('messages', route.params.messageId);
  const conversation = useStoredRow('conversations', message?.conversation_id ?? null);
  if (!conversation || !message?.attachment) {
    return <MediaNotFound />;
  }
  return (
    <DarkScreen>
      <MediaHeader conversation={conversation} message={message} />
      <VideoPlayer message={message} />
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
