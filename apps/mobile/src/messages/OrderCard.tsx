import type { Order } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { CardHeader, MessageCard } from './MessageCard';
import { KIND_ICONS } from './messageKinds';
import { MessageText } from './MessageText';
import { formatItemsTotal } from './orderAmounts';

interface OrderCardProps {
  order: Order;
  conversationId: string;
}

export function OrderCard({ order, conversationId }: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const total = formatItemsTotal(order.items);
  return (
    <>
      <MessageCard>
        <CardHeader icon={KIND_ICONS.order} title={t('messages.kinds.order')} />
        {order.items.map((item, index) => (
          <View key={index} style={styles.line}>
            <Text variant="detail" style={styles.label}>
              {t('messages.order.item', { quantity: item.quantity, product: item.product_id })}
            </Text>
            <Text variant="detail" color="textMuted">
              {formatItemsTotal([item])}
            </Text>
          </View>
        ))}
        {total !== null && (
          <View style={[styles.line, styles.total]}>
            <Text variant="detailStrong">{t('messages.order.total')}</Text>
            <Text variant="detailStrong">{total}</Text>
          </View>
        )}
      </MessageCard>
      <MessageText text={order.note} conversationId={conversationId} />
    </>
  );
}

const useStyles = createStyles(colors => ({
  line: {
    flexDirection: 'row',
    gap: spacing.lg,
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  label: { flexShrink: 1 },
  total: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: spacing.sm },
}));
