import { type ColorName, fontSize } from '@baton/design';
import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useColors } from './theme';

// Any larger, and a word of a title no longer fits on a narrow phone.
const MAX_TITLE_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof styles;
  color?: ColorName;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontSize: fontSize.title, fontWeight: '800', letterSpacing: -0.5, lineHeight: 34 },
  heading: { fontSize: fontSize.heading, fontWeight: '800', lineHeight: 26 },
  rowTitle: { fontSize: fontSize.rowTitle, fontWeight: '700', lineHeight: 21 },
  body: { fontSize: fontSize.body, lineHeight: 21 },
  bodyStrong: { fontSize: fontSize.body, fontWeight: '700', lineHeight: 21 },
  detail: { fontSize: fontSize.detail, lineHeight: 18 },
  detailStrong: { fontSize: fontSize.detail, fontWeight: '700', lineHeight: 18 },
  caption: { fontSize: fontSize.badge, lineHeight: 15 },
  badge: { fontSize: fontSize.badge, fontWeight: '700', lineHeight: 15 },
});
