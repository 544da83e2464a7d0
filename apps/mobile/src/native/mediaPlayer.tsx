import { type ComponentType, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

const PROGRESS_INTERVAL_MS = 100;

export interface PlayerProps {
  /** A local file. Another file needs another instance. */
  uri: string;
  isPaused: boolean;
  rate: number;
  /** Each new object causes one seek, once the file has loaded. */
  seekRequest: { positionMs: number } | null;
  onLoad: () => void;
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
  /** A call or another app took the audio, or the headphones were disconnected. */
  onInterrupt: () => void;
  onError: () => void;
}

export interface MediaPlayer {
  /** Plays audio or video, with no controls. A video fills the parent view. */
  Player: ComponentType<PlayerProps>;
}

export const systemMediaPlayer: MediaPlayer = { Player: SystemPlayer };

function SystemPlayer({ uri, isPaused, rate, seekRequest, ...handlers }: PlayerProps): ReactNode {
  const video = useRef<VideoRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && seekRequest) {
      video.current?.seek(seekRequest.positionMs / 1000);
    }
  }, [isLoaded, seekRequest]);

  function handleLoad(): void {
    setIsLoaded(true);
    handlers.onLoad();
  }

  // The system's controls are not used: they open a full-screen modal that the lock cannot cover.
  return (
    <Video
      ref={video}
      source={{ uri }}
      paused={isPaused || !isLoaded}
      rate={rate}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={handleLoad}
      onProgress={({ currentTime }) => handlers.onProgress(currentTime * 1000)}
      onEnd={handlers.onEnd}
      onError={handlers.onError}
      onAudioBecomingNoisy={handlers.onInterrupt}
      onAudioFocusChanged={({ hasAudioFocus }) => !hasAudioFocus && handlers.onInterrupt()}
      style={StyleSheet.absoluteFill}
    />
  );
}
