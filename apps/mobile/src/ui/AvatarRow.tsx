import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { createStyles } from './theme';

export type AccessibilityActionProps = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface AvatarRowProps extends AccessibilityActionProps {
  avatar: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A full-width list row. Its divider starts after the avatar. */
export function AvatarRow({
  avatar,
  onPress,
  children,
  ...actionProps
}: AvatarRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...actionProps}
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.content}>{children}</View>
      {avatar}
    </Pressable>
  );
}

/** One line of an AvatarRow. `trailing` stays whole, and wraps if it needs about half the line. */
export function RowLine({
  children,
  trailing,
}: {
  children: ReactNode;
  trailing: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.leading}>{children}</View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    // Screen readers follow the source order, and so start with the title.
    flexDirection: 'row-reverse',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  content: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flex: 1,
    paddingBottom: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  line: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: 2,
  },
  leading: { flex: 1, minWidth: '55%' },
}));
