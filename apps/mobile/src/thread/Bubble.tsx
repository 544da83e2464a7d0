import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useDevice } from '../native/device';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getToneColors, type Tone, useColors } from '../ui/theme';
import { showToast } from '../ui/toast';

interface BubbleProps {
  side: 'inbound' | 'outbound' | 'internal';
  tone: Tone;
  author?: { label: string; icon?: IconName };
  /** What a long press copies. */
  copyText: string;
  isTransparent?: boolean;
  children: ReactNode;
}

export function Bubble({
  side,
  tone,
  author,
  copyText,
  isTransparent,
  children,
}: BubbleProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const { fill, text } = getToneColors(tone);
  const backgroundColor = useColors()[fill];

  function copyToClipboard(): void {
    clipboard.copyText(copyText);
    showToast(t('common.copied'));
  }

  return (
    // Not one accessibility element, so that screen readers reach the links and buttons inside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={copyText ? copyToClipboard : undefined}
      style={[styles.bubble, styles[side], !isTransparent && { backgroundColor }]}
    >
      {author && (
        <View style={[styles.author, side === 'internal' && styles.internalAuthor]}>
          {author.icon && <Icon name={author.icon} size={14} color={text} />}
          <Text variant="detailStrong" color={text} style={styles.authorLabel}>
            {author.label}
          </Text>
        </View>
      )}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: radius.bubble,
    gap: 2,
    marginVertical: 3,
    maxWidth: '86%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  inbound: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  outbound: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  internal: { maxWidth: '100%' },
  author: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  // Clears a note's Delete button.
  internalAuthor: { paddingRight: spacing.xl },
  authorLabel: { flexShrink: 1 },
});
