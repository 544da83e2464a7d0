import { MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  plain: { labelColor: 'textMuted', detailColor: 'textSubtle' },
  tinted: { labelColor: 'accent', detailColor: 'accent' },
  selected: { labelColor: 'onAccent', detailColor: 'onAccent' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When set, the chip is one of a group of choices. Otherwise it is a button. */
  isSelected?: boolean;
  /** Marks a button as a value that is applied, such as a customer's tag. */
  isTinted?: boolean;
  count?: number;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isTinted,
  count = 0,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const unselectedAppearance = isTinted ? 'tinted' : 'plain';
  const appearance = isSelected ? 'selected' : unselectedAppearance;
  const { labelColor, detailColor } = TEXT_COLORS[appearance];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, styles[appearance]]}>
        <Text variant="detailStrong" color={labelColor} style={styles.label}>
          {label}
        </Text>
        {count > 0 && (
          <Text variant="detailStrong" color={detailColor}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={detailColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  touchTarget: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  chip: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
