import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Keeps a field's error and the button below it above the keyboard.
const KEYBOARD_CLEARANCE = 96;

interface ScrollContentProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen's padded, scrolling content. It keeps a focused field visible. */
export function ScrollContent({ children, style }: ScrollContentProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
