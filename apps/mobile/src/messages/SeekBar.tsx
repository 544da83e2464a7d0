import { MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, type GestureResponderEvent, View } from 'react-native';

import { clampNumber } from '../photos/geometry';
import { formatDuration } from '../rules/mediaFormat';
import { createStyles } from '../ui/theme';

const THUMB_SIZE = 12;
const ACCESSIBILITY_STEP_MS = 5000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bounds = useRef({ left: 0, width: 1 });
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const fraction = durationMs && Math.min((dragPositionMs ?? positionMs) / durationMs, 1);

  function getTouchPosition({ nativeEvent }: GestureResponderEvent): number {
    const { left, width } = bounds.current;
    return clampNumber((nativeEvent.pageX - left) / width, 0, 1) * durationMs;
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    // On Android, `locationX` refers to another view once the finger leaves this one.
    bounds.current.left = nativeEvent.pageX - nativeEvent.locationX;
  }

  function handleRelease(event: GestureResponderEvent): void {
    setDragPositionMs(null);
    onSeek(getTouchPosition(event));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clampNumber(positionMs + direction * ACCESSIBILITY_STEP_MS, 0, durationMs));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('messages.player.position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={t('messages.player.progress', {
        position: formatDuration(positionMs),
        duration: formatDuration(durationMs),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={event => (bounds.current.width = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={event => setDragPositionMs(getTouchPosition(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDragPositionMs(null)}
      style={styles.touchArea}
    >
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${fraction * 100}%` }]} />
        <View style={styles.thumb} />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', marginLeft: spacing.md },
  track: {
    alignItems: 'center',
    backgroundColor: colors.textSubtle,
    borderRadius: radius.pill,
    flexDirection: 'row',
    height: 4,
    pointerEvents: 'none',
  },
  progress: { backgroundColor: colors.accent, borderRadius: radius.pill, height: '100%' },
  thumb: {
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
  },
}));
