import type { Message } from '@baton/contracts';
import { MIN_TOUCH_SIZE, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatDuration } from '../rules/mediaFormat';
import { useIsOffline } from '../session/sessionContext';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { type Playback, selectTrack } from './playback';
import { SeekBar } from './SeekBar';

interface PlaybackControlsProps {
  playback: Playback;
  message: Message;
}

export function PlaybackControls({ playback, message }: PlaybackControlsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { isPaused, fileStatus, positionMs } = useStore(playback.store, state =>
    selectTrack(state, message.id)
  );
  const durationMs = message.attachment?.duration_ms ?? 0;
  const time = (
    <Text variant="detail" color="textMuted" style={styles.time}>
      {formatDuration(isPaused && positionMs === 0 ? durationMs : positionMs)}
    </Text>
  );

  return (
    <>
      <View style={styles.row}>
        <IconButton
          variant="primary"
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'messages.player.play' : 'messages.player.pause')}
          onPress={isPaused ? () => playback.playMessage(message) : playback.pauseTrack}
        />
        <SeekBar
          positionMs={positionMs}
          durationMs={durationMs}
          onSeek={targetMs => playback.seekMessage(message, targetMs)}
        />
        <View style={styles.status}>
          {isPaused && time}
          {!isPaused && fileStatus === 'loading' && <ActivityIndicator color={colors.textSubtle} />}
          {!isPaused && fileStatus === 'loaded' && (
            <RateButton playback={playback}>{time}</RateButton>
          )}
        </View>
      </View>
      {fileStatus === 'failed' && (
        <Text role="alert" variant="detail" color="danger">
          {t(isOffline ? 'messages.media.offline' : 'messages.player.failed')}
        </Text>
      )}
    </>
  );
}

function RateButton({
  playback,
  children,
}: {
  playback: Playback;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const rate = useStore(playback.store, state => state.rate);
  return (
    <Touchable
      aria-label={t('messages.player.changeRate', { rate })}
      onPress={playback.cycleRate}
      style={styles.status}
    >
      {children}
      <Text variant="badge" color="accent">
        {t('messages.player.rate', { rate })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  time: { fontVariant: ['tabular-nums'] },
});
