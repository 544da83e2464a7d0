import type { Message } from '@baton/contracts';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '../native/device';
import { useLifecycleState } from '../native/useLifecycleState';
import { useLockStatus } from '../session/accountContext';
import { useStoredRow } from '../session/sessionContext';
import { useAttachmentFile } from '../session/useAttachmentFile';
import type { Playback } from './playback';

const FAILED_TRACK = { isPaused: true, fileStatus: 'failed', positionMs: 0 } as const;

/** Downloads and plays the message of `playback`. It pauses in the background and on lock. */
export function PlaybackOutput({ playback }: { playback: Playback }): ReactNode {
  const { message, track } = useStore(playback.store);
  const isUnlocked = useLockStatus() === 'unlocked';
  const isAppVisible = useLifecycleState() === 'active' && isUnlocked;

  useEffect(() => {
    if (!isAppVisible) {
      playback.pauseTrack();
    }
  }, [isAppVisible, playback]);

  return (
    message &&
    track.fileStatus !== 'failed' && (
      <MessagePlayer key={message.id} playback={playback} message={message} />
    )
  );
}

function MessagePlayer({ playback, message }: { playback: Playback; message: Message }): ReactNode {
  const { Player } = useDevice().mediaPlayer;
  const { track, rate } = useStore(playback.store);
  const { uri, hasFailed } = useAttachmentFile(useStoredRow('messages', message.id) ?? message);
  const { updateTrack, pauseTrack, seekMessage } = playback;
  // The cache removes a file when it is full, and when the message is deleted.
  const isFileMissing = hasFailed || (uri === null && track.fileStatus === 'loaded');

  useEffect(() => {
    if (isFileMissing) {
      updateTrack(FAILED_TRACK);
    }
  }, [isFileMissing, updateTrack]);

  function handleEnd(): void {
    pauseTrack();
    seekMessage(message, 0);
  }

  return (
    uri !== null && (
      <Player
        uri={uri}
        isPaused={track.isPaused}
        rate={rate}
        seekRequest={track.seekRequest}
        onLoad={() => updateTrack({ fileStatus: 'loaded' })}
        onProgress={positionMs => !track.isPaused && updateTrack({ positionMs })}
        onEnd={handleEnd}
        onInterrupt={pauseTrack}
        onError={() => updateTrack(FAILED_TRACK)}
      />
    )
  );
}
