import type { PlayerProps } from '@baton/mobile/src/native/mediaPlayer';
import { type ReactNode, useEffect, useRef } from 'react';

const STYLE = { position: 'absolute', height: '100%', width: '100%' } as const;

export function BrowserPlayer(props: PlayerProps): ReactNode {
  const { isPaused, rate, seekRequest } = props;
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (video.current && seekRequest) {
      video.current.currentTime = seekRequest.positionMs / 1000;
    }
  }, [seekRequest]);

  useEffect(() => {
    if (!video.current) {
      return;
    }
    video.current.playbackRate = rate;
    if (isPaused) {
      video.current.pause();
    } else {
      // play() rejects when a pause interrupts it. A bad file also fires the error event.
      video.current.play().catch(() => undefined);
    }
  }, [isPaused, rate]);

  return (
    <video
      ref={video}
      src={props.uri}
      playsInline
      onLoadedMetadata={props.onLoad}
      onTimeUpdate={event => props.onProgress(event.currentTarget.currentTime * 1000)}
      onEnded={props.onEnd}
      onError={props.onError}
      style={STYLE}
    />
  );
}
