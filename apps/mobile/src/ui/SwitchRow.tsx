import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { useColors } from './theme';
import { DISABLED_OPACITY, PRESSED_OPACITY } from './Touchable';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control. When disabled, its subtitle stays legible to give the reason. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              disabled={isDisabled}
              thumbColor={colors.onChannel}
              trackColor={{ false: colors.textSubtle, true: colors.accent }}
              style={isDisabled && styles.disabled}
            />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  indicator: { pointerEvents: 'none' },
  // Custom colors replace the platform's disabled tint.
  disabled: { opacity: DISABLED_OPACITY },
});
