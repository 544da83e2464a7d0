import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStackNavigation } from '../routes/useStackNavigation';
import { formatCustomerName } from '../rules/customerName';
import { getFirstName } from '../rules/initials';
import { useSession, useStoredRow } from '../session/sessionContext';
import type { SentEdit } from '../state/store';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';

/** An edit may be only a rewording, so the assistant learns from it only if the member says how. */
export function LearningPrompt({ edit }: { edit: SentEdit }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { store } = useSession();
  const conversation = useStoredRow('conversations', edit.conversationId);
  if (!conversation) {
    return null;
  }
  const { draftId, text: answer } = edit;
  const customerName = conversation.customer_name;
  const name = formatCustomerName(getFirstName(customerName), conversation.customer_phone, t);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon name="school-outline" size={18} color="ai" />
        <Text aria-live="polite" variant="detailStrong" color="ai" style={styles.title}>
          {t('review.teach.title', { name })}
        </Text>
        <IconButton
          variant="subtle"
          icon="close"
          label={t('review.teach.dismiss')}
          onPress={() => store.setState({ lastEdit: null })}
        />
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('review.teach.pickEntry')}
          onPress={() => navigation.navigate('EntryPicker', { draftId })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('review.teach.remember')}
          onPress={() => navigation.navigate('RememberAnswer', { draftId, answer, customerName })}
          style={[styles.button, styles.wrappingButton]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { backgroundColor: colors.aiFill, borderRadius: radius.card },
  header: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingLeft: spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  button: { backgroundColor: colors.surface, flexGrow: 1 },
  wrappingButton: { flexBasis: '50%' },
}));
