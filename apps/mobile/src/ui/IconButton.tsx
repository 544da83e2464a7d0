import { MIN_TOUCH_SIZE, radius } from '@baton/design';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  subtle: 'textSubtle',
  raised: 'textMuted',
  primary: 'onAccent',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'plain' ? 26 : 22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  plain: {},
  subtle: {},
  raised: { backgroundColor: colors.surfaceRaised },
  primary: { backgroundColor: colors.accent },
}));
