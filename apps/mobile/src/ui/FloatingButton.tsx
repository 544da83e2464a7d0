import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { createStyles } from './theme';
import { useToastOffset } from './toast';

const MIN_HEIGHT = 52;

/** The content style of a list under the button, so that its last row scrolls clear. */
export const FLOATING_BUTTON_CLEARANCE = { paddingBottom: 96 };

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  useToastOffset(MIN_HEIGHT);
  return <Button icon="plus" label={label} onPress={onPress} style={styles.button} />;
}

const useStyles = createStyles(colors => ({
  button: {
    borderRadius: radius.bubble,
    bottom: spacing.lg,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    minHeight: MIN_HEIGHT,
    paddingHorizontal: 20,
    position: 'absolute',
    right: spacing.lg,
  },
}));
