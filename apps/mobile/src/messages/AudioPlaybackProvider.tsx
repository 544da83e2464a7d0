import { createContext, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { navigationRef } from '../routes/routes';
import { useRequiredContext } from '../ui/useRequiredContext';
import { createPlayback, type Playback } from './playback';
import { PlaybackOutput } from './PlaybackOutput';

const AudioPlaybackContext = createContext<Playback | null>(null);

/** Holds the one player that all audio messages share. Any navigation pauses it. */
export function AudioPlaybackProvider({ children }: { children: ReactNode }): ReactNode {
  const [playback] = useState(createPlayback);
  useEffect(() => navigationRef.addListener('state', playback.pauseTrack), [playback]);
  return (
    <AudioPlaybackContext value={playback}>
      {children}
      <View aria-hidden>
        <PlaybackOutput playback={playback} />
      </View>
    </AudioPlaybackContext>
  );
}

export function useAudioPlayback(): Playback {
  return useRequiredContext(AudioPlaybackContext, 'AudioPlaybackContext');
}
