import type { LeadSummary } from '@baton/contracts';
import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { useAmountText } from './useAmountText';

export function PipelineTotals({ summary }: { summary: LeadSummary | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Total label={t('leads.totals.open')} cents={summary?.open_value_cents} />
      <Total label={t('leads.totals.won')} cents={summary?.won_this_month_cents} />
    </View>
  );
}

function Total({ label, cents }: { label: string; cents: number | undefined }): ReactNode {
  const styles = useStyles();
  const amount = useAmountText(cents);
  return (
    <View accessible style={styles.total}>
      <Text variant="detail" color="textSubtle">
        {label}
      </Text>
      <Text variant="heading" color={amount ? 'text' : 'textSubtle'}>
        {amount ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A long amount takes a whole line rather than breaking between its digits.
  total: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    flexGrow: 1,
    minWidth: '48%',
    padding: spacing.md,
  },
}));
