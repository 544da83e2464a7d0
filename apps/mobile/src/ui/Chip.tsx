import { MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When set, the chip is one of a group of choices. Otherwise it is a button. */
  isSelected?: boolean;
  count?: number;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  count = 0,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const detailColor = isSelected ? 'onAccent' : 'textSubtle';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="detailStrong"
          color={isSelected ? 'onAccent' : 'textMuted'}
          style={styles.label}
        >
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
  },
  chip: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
