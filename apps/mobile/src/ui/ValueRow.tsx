import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueRowProps {
  label: string;
  value: string | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  /** Replaces the chevron of a row that has `onPress`. */
  actionIcon?: IconName;
  onPress?: () => void;
}

/** A card's row with a label and its value. A long value moves below the label. */
export function ValueRow({
  label,
  value,
  placeholder,
  actionIcon,
  onPress,
}: ValueRowProps): ReactNode {
  const texts = (
    <View style={styles.texts}>
      <Text color="textSubtle">{label} </Text>
      <Text color={value === null ? 'textSubtle' : 'text'} style={styles.value}>
        {value ?? placeholder}
      </Text>
    </View>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {texts}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {texts}
      <Icon
        name={actionIcon ?? 'chevron-right'}
        size={20}
        color={actionIcon ? 'accent' : 'textSubtle'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  texts: {
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '100%' },
});
