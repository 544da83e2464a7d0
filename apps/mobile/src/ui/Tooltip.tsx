import { radius, spacing } from '@baton/design';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';

const VISIBILITY_MS = 2500;

interface TooltipProps {
  text: string;
  /** Disabled controls. They receive no touches. */
  children: ReactNode;
}

/** Explains, on a tap, why the controls inside it are disabled. */
export function Tooltip({ text, children }: TooltipProps): ReactNode {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const timer = setTimeout(() => setIsVisible(false), VISIBILITY_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return (
    <Pressable accessible={false} onPress={() => setIsVisible(true)}>
      <View style={styles.controls}>{children}</View>
      {isVisible && (
        <View role="tooltip" style={styles.bubble}>
          <Text variant="detailStrong" color="background">
            {text}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(colors => ({
  controls: { pointerEvents: 'none' },
  bubble: {
    alignSelf: 'center',
    backgroundColor: colors.text,
    borderRadius: radius.control,
    bottom: '100%',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    position: 'absolute',
  },
}));
