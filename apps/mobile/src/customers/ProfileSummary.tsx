import type { Customer } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TemplateButton } from '../messages/TemplateButton';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatCustomerName } from '../rules/customerName';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function ProfileSummary({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: customerId, name, phone, tags } = customer;
  const hasWhatsAppAddress = Boolean(phone ?? customer.wa_id ?? customer.wa_user_id);
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={name} size={76} />
        <Text role="heading" variant="heading" selectable style={styles.name}>
          {formatCustomerName(name, phone, t)}
        </Text>
        {tags.length > 0 && (
          <View style={styles.row}>
            {tags.map(tag => (
              <Badge key={tag} label={tag} tone="accent" />
            ))}
          </View>
        )}
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="note-plus-outline"
          label={t('notes.add')}
          onPress={() => navigation.navigate('AddNote', { customerId })}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="calendar-plus"
          label={t('tasks.add')}
          onPress={() => navigation.navigate('TaskEditor', { customerId })}
          style={styles.action}
        />
      </View>
      {hasWhatsAppAddress && (
        <TemplateButton
          label={t('messages.templates.start')}
          recipient={{ customer_id: customerId }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  name: { maxWidth: '100%', textAlign: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'center',
    maxWidth: '100%',
  },
  action: { flexGrow: 1, minWidth: '48%' },
});
