import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../session/useAction';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface BubbleActionsProps {
  retry: Action;
  discard?: Action;
}

interface BubbleFailureProps extends BubbleActionsProps {
  reason: string;
}

export function BubbleFailure({ reason, retry, discard }: BubbleFailureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.title}>
        <Icon name="alert-circle" size={14} color="danger" />
        <Text variant="detailStrong" color="danger">
          {t('thread.message.statuses.failed')}
        </Text>
      </View>
      <Text variant="detail" color="danger">
        {reason}
      </Text>
      <BubbleActions retry={retry} discard={discard} />
    </>
  );
}

export function BubbleActions({ retry, discard }: BubbleActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {discard && <Button variant="link" label={t('common.discard')} onPress={discard.run} />}
      <Button
        variant="link"
        icon="refresh"
        label={t('common.retry')}
        isBusy={retry.isBusy}
        onPress={retry.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    margin: -spacing.sm,
  },
});
