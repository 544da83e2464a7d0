import { radius } from '@baton/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';

export function Logo(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <View style={styles.bubble}>
        <View style={styles.bar} />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: 18,
    height: 64,
    justifyContent: 'center',
    width: 64,
  },
  bubble: {
    alignItems: 'center',
    backgroundColor: colors.onAccent,
    borderBottomLeftRadius: 4,
    borderRadius: 18,
    height: 36,
    justifyContent: 'center',
    width: 36,
  },
  bar: {
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
    height: 5,
    transform: [{ rotate: '-45deg' }],
    width: 22,
  },
}));
