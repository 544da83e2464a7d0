import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { findMatchRange } from '../rules/textMatching';
import { createStyles } from '../ui/theme';

interface HighlightedTextProps {
  text: string;
  pattern: string;
}

/** Goes inside a Text, and inherits its size. */
export function HighlightedText({ text, pattern }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  const range = findMatchRange(text, pattern);
  if (!range) {
    return text;
  }
  return (
    <>
      {text.slice(0, range.start)}
      <Text style={styles.match}>{text.slice(range.start, range.end)}</Text>
      {text.slice(range.end)}
    </>
  );
}

const useStyles = createStyles(colors => ({
  match: { color: colors.accent, fontWeight: '700' },
}));
