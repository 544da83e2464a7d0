import type { MediaPlayer, PlayerProps } from '@baton/mobile/src/native/mediaPlayer';
import { useEffect } from 'react';

export interface FakeMediaPlayer extends MediaPlayer {
  /** Returns the props of each mounted player. A test reports events through their handlers. */
  listPlayers: () => PlayerProps[];
}

export function createFakeMediaPlayer(): FakeMediaPlayer {
  const players = new Set<PlayerProps>();

  function Player(props: PlayerProps): null {
    useEffect(() => {
      players.add(props);
      return () => void players.delete(props);
    }, [props]);
    return null;
  }

  return { Player, listPlayers: () => [...players] };
}
