import { MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { createStyles, type Tone, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 40;

interface MessageCardProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface CardHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  isBusy?: boolean;
}

/** A panel inside a bubble. */
export function MessageCard({ onPress, style, children }: MessageCardProps): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

export function CardHeader({
  icon,
  tone = 'accent',
  title,
  detail,
  isBusy,
}: CardHeaderProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.header}>
      {isBusy ? (
        <ActivityIndicator color={colors.textSubtle} style={styles.spinner} />
      ) : (
        <IconCircle icon={icon} tone={tone} size={ICON_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.control,
    gap: 2,
    marginBottom: 2,
    marginHorizontal: -spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 200,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  spinner: { height: ICON_SIZE, width: ICON_SIZE },
  texts: { flexShrink: 1 },
}));
