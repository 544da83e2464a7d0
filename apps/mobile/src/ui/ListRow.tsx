import { type ColorName, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, and makes the title bold. */
  avatar?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
  isDisabled?: boolean;
  /** When set, the row is one of a group of choices. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  avatar,
  trailing,
  color,
  onPress,
  isDisabled,
  isSelected,
}: ListRowProps): ReactNode {
  const accessory = isSelected ? <Icon name="check-circle" color="accent" /> : trailing;
  const content = (
    <>
      {avatar ?? (icon && <Icon name={icon} color={color ?? 'textSubtle'} />)}
      <View style={styles.content}>
        <View style={styles.line}>
          <View style={[styles.text, !!subtitle && styles.textWithSubtitle]}>
            <Text variant={avatar ? 'rowTitle' : 'body'} color={color}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" color="textSubtle">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Yoga resolves a percentage minWidth in `line` against the width of `content`.
  content: { flex: 1 },
  line: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  // An accessory that would leave the text less than this wraps below it.
  text: { flex: 1, minWidth: '45%' },
  textWithSubtitle: { minWidth: '60%' },
  accessory: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, maxWidth: '100%' },
});
