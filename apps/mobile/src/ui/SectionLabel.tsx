import { type ColorName, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  color?: ColorName;
}

export function SectionLabel({ label, color = 'textSubtle' }: SectionLabelProps): ReactNode {
  return (
    <Text role="heading" variant="badge" color={color} style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.8, marginTop: spacing.md, textTransform: 'uppercase' },
});
