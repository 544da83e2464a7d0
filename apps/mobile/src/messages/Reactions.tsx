import type { Message } from '@baton/contracts';
import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';

/** Overlaps the bottom edge of the bubble before it. */
export function Reactions({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[message.direction]]}>
      {message.reactions.map(({ direction, emoji }) => (
        <Text
          key={direction}
          role="img"
          aria-label={t(`messages.reactions.${direction}`, { emoji })}
        >
          {emoji}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  pill: {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.background,
    borderRadius: radius.pill,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 2,
    marginHorizontal: spacing.sm,
    marginTop: -10,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
  inbound: { alignSelf: 'flex-start' },
  outbound: { alignSelf: 'flex-end' },
}));
