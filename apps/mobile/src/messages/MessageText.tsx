import { Fragment, memo, type ReactNode } from 'react';
import { Text as NativeText, Platform } from 'react-native';

import { useContactLinks } from '../customers/useContactLinks';
import { splitAtLinks } from '../rules/links';
import { parseMarkup, type Span } from '../rules/whatsAppMarkup';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { useHasMarkup } from './useHasMarkup';

interface MessageTextProps {
  text: string;
  conversationId: string;
}

/** Text with tappable links, formatted as the customer sees it. */
export const MessageText = memo(function MessageText({
  text,
  conversationId,
}: MessageTextProps): ReactNode {
  const styles = useStyles();
  const hasMarkup = useHasMarkup(conversationId);

  function renderSpan(span: Span, index: number): ReactNode {
    const children = renderLinks(span.text);
    return span.styles.length === 0 ? (
      <Fragment key={index}>{children}</Fragment>
    ) : (
      <NativeText key={index} style={span.styles.map(name => styles[name])}>
        {children}
      </NativeText>
    );
  }

  return (
    text !== '' && <Text>{hasMarkup ? parseMarkup(text).map(renderSpan) : renderLinks(text)}</Text>
  );
});

function renderLinks(source: string): ReactNode {
  return splitAtLinks(source).map(({ text, url }, index) =>
    url ? <Link key={index} text={text} url={url} /> : text
  );
}

function Link({ text, url }: { text: string; url: string }): ReactNode {
  const styles = useStyles();
  const { openUrl } = useContactLinks();
  return (
    <NativeText role="link" onPress={() => openUrl(url, text)} style={styles.link}>
      {text}
    </NativeText>
  );
}

const useStyles = createStyles(colors => ({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  quote: { color: colors.textMuted },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
