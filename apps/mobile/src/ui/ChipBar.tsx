import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
