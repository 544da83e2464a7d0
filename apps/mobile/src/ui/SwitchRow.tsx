import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { useColors } from './theme';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View, Switch does not convert aria-label for the native view.
          accessibilityLabel={rowProps.title}
          aria-disabled={isDisabled}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.onChannel}
          trackColor={{ false: colors.textSubtle, true: colors.accent }}
          style={isDisabled && styles.disabled}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Custom colors replace the platform's disabled tint.
  disabled: { opacity: 0.45 },
});
