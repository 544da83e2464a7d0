import { MIN_TOUCH_SIZE } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../routes/useStackNavigation';
import { Banner } from '../ui/Banner';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useOrganizationState } from './sessionContext';

/** Leads to a refused message, whose conversation may be closed or outside the current filter. */
export function FailedMessageBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const entries = useOrganizationState(state => state.outbox).filter(entry => entry.failureCode);
  const conversationId = entries[0]?.conversationId;
  if (conversationId === undefined) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Thread', { conversationId })}
      style={styles.button}
    >
      <Banner
        icon="alert-circle"
        tone="danger"
        label={t('account.unsent.title', { count: entries.length })}
        detail={t('account.unsent.open')}
      />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    backgroundColor: colors.dangerFill,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
}));
