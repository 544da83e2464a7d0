import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';

import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { clampNumber } from './geometry';

const MAX_WIDTH = 280;
const WINDOW_WIDTH_FRACTION = 0.62;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface PhotoFrameProps {
  uri: string | null;
  aspectRatio: number;
  label: string;
  onPress: () => void;
  /** Shown while `uri` is null. */
  children?: ReactNode;
}

/** A photo in a bubble. Its size is final before the file loads, so the thread never shifts. */
export function PhotoFrame({
  uri,
  aspectRatio,
  label,
  onPress,
  children,
}: PhotoFrameProps): ReactNode {
  const styles = useStyles();
  const minWidth = Math.min(useWindowDimensions().width * WINDOW_WIDTH_FRACTION, MAX_WIDTH);
  const height = minWidth / clampNumber(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.frame, { minWidth, height }]}>
      {uri ? <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} /> : children}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderRadius: radius.control,
    gap: spacing.sm,
    justifyContent: 'center',
    marginBottom: 2,
    marginHorizontal: -spacing.xs,
    overflow: 'hidden',
  },
}));
