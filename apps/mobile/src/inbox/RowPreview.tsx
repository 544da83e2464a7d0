import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text, type TextProps } from '../ui/Text';

const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

/** The text below a row's title. Large text gets a second line, since one holds too few words. */
export function RowPreview(props: Pick<TextProps, 'color' | 'children'>): ReactNode {
  const lineCount = useWindowDimensions().fontScale > MAX_SINGLE_LINE_FONT_SCALE ? 2 : 1;
  return <Text {...props} numberOfLines={lineCount} style={styles.text} />;
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
