import { type ColorName, MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, useColors } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { shape: 'filled', color: 'onAccent' },
  secondary: { shape: 'outlined', color: 'text' },
  danger: { shape: 'outlined', color: 'danger' },
  dangerPrimary: { shape: 'dangerFilled', color: 'onAccent' },
  link: { shape: 'plain', color: 'accent' },
  subtle: { shape: 'plain', color: 'textSubtle' },
} as const satisfies Record<string, { shape: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { shape, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[shape], style]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    borderRadius: radius.control,
    justifyContent: 'center',
    minHeight: 48,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  dangerFilled: { backgroundColor: colors.danger },
  plain: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  content: { alignItems: 'center', flexDirection: 'row', gap: 6, justifyContent: 'center' },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
