import type { Message } from '@baton/contracts';
import { createStore, type StoreApi } from 'zustand';

import type { PlayerProps } from '../native/mediaPlayer';

const RATES = [1, 1.5, 2];

export interface TrackState {
  isPaused: boolean;
  fileStatus: 'loading' | 'loaded' | 'failed';
  positionMs: number;
  seekRequest: PlayerProps['seekRequest'];
}

export interface PlaybackState {
  message: Message | null;
  track: TrackState;
  rate: number;
}

/** The state of one player. It is kept outside the rows, which FlashList recycles. */
export interface Playback {
  store: StoreApi<PlaybackState>;
  playMessage: (message: Message) => void;
  seekMessage: (message: Message, positionMs: number) => void;
  pauseTrack: () => void;
  updateTrack: (changes: Partial<TrackState>) => void;
  cycleRate: () => void;
}

const INITIAL_TRACK: TrackState = {
  isPaused: true,
  fileStatus: 'loading',
  positionMs: 0,
  seekRequest: null,
};

export function createPlayback(): Playback {
  const store = createStore<PlaybackState>(() => ({
    message: null,
    track: INITIAL_TRACK,
    rate: 1,
  }));

  function loadMessage(message: Message, changes: Partial<TrackState>): void {
    const track = selectTrack(store.getState(), message.id);
    const baseTrack = track.fileStatus === 'failed' ? INITIAL_TRACK : track;
    store.setState({ message, track: { ...baseTrack, ...changes } });
  }

  function updateTrack(changes: Partial<TrackState>): void {
    store.setState(({ track }) => ({ track: { ...track, ...changes } }));
  }

  return {
    store,
    updateTrack,
    playMessage: message => loadMessage(message, { isPaused: false }),
    seekMessage: (message, positionMs) =>
      loadMessage(message, { positionMs, seekRequest: { positionMs } }),
    pauseTrack: () => updateTrack({ isPaused: true }),
    cycleRate: () => store.setState(({ rate }) => ({ rate: RATES[RATES.indexOf(rate) + 1] ?? 1 })),
  };
}

export function selectTrack(state: PlaybackState, messageId: string): TrackState {
  return state.message?.id === messageId ? state.track : INITIAL_TRACK;
}
