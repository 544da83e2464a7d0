import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';

/** `question` is empty if the customer sent only media. */
export function ProposalQuestion({ question }: { question: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    question !== '' && (
      <View accessible style={styles.quote}>
        <Text variant="detailStrong" color="textMuted">
          {t('review.proposals.question')}
        </Text>
        <Text numberOfLines={6}>{question}</Text>
      </View>
    )
  );
}

const useStyles = createStyles(colors => ({
  quote: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
    gap: 2,
    padding: spacing.md,
  },
}));
