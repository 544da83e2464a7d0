import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

interface ChipFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A label and an error, as TextField has them, around other controls. */
export function FieldGroup({ label, error, children }: FieldGroupProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="detailStrong" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

/** Chips that wrap onto further lines, so that a form hides none of its choices. */
export function ChipGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.chips}>{children}</View>;
}

export function ChipField<Value extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChipFieldProps<Value>): ReactNode {
  return (
    <FieldGroup label={label}>
      <ChipGrid>
        {options.map(option => (
          <Chip
            key={option}
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGrid>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chips: { columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
});
