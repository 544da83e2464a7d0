import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../ui/theme';
import type { Size } from './geometry';

/** Dims the stage around a centred frame of `size`, and divides the frame into thirds. */
export function CropFrame({ size }: { size: Size }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.scrim} />
      <View style={styles.row}>
        <View style={styles.scrim} />
        <View style={[styles.frame, size]}>
          <View style={[styles.guides, styles.verticalGuides]} />
          <View style={[styles.guides, styles.horizontalGuides]} />
        </View>
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  overlay: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  frame: { borderColor: colors.text, borderWidth: 2 },
  guides: { borderColor: colors.text, opacity: 0.45, position: 'absolute' },
  verticalGuides: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    height: '100%',
    left: '33.3%',
    right: '33.3%',
  },
  horizontalGuides: {
    borderBottomWidth: 1,
    borderTopWidth: 1,
    bottom: '33.3%',
    top: '33.3%',
    width: '100%',
  },
}));
