import type { Lead } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiClient } from '../api/client';
import { convertLead, reopenLead, updateLead } from '../api/leads';
import { formatCustomerName } from '../rules/customerName';
import { isClosedStage } from '../rules/leadStages';
import { OfflineTooltip } from '../session/OfflineTooltip';
import { useIsOffline } from '../session/sessionContext';
import { useRowMutation } from '../session/useRowMutation';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { showToast } from '../ui/toast';

interface MutationButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  request: (api: ApiClient) => Promise<Lead>;
  onSuccess?: (lead: Lead) => void;
}

/** The bottom bar for a member who manages leads. */
export function LeadActions({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation();
  const isClosed = isClosedStage(lead.stage);
  return (
    <BottomBar>
      <OfflineTooltip>
        <View style={styles.row}>
          {isClosed && (
            <MutationButton
              variant="secondary"
              label={t('leads.reopen')}
              request={api => reopenLead(api, lead.id)}
              style={styles.button}
            />
          )}
          {lead.stage === 'won' && <ConvertButton lead={lead} style={styles.mainButton} />}
          {!isClosed && (
            <>
              <MutationButton
                variant="secondary"
                label={t('leads.markLost')}
                request={api => updateLead(api, lead.id, { stage: 'lost' })}
                style={styles.button}
              />
              <MutationButton
                icon="trophy-outline"
                label={t('leads.markWon')}
                request={api => updateLead(api, lead.id, { stage: 'won' })}
                style={styles.mainButton}
              />
            </>
          )}
        </View>
      </OfflineTooltip>
    </BottomBar>
  );
}

/** Renders nothing once the lead has a customer. */
export function ConvertButton({
  lead,
  ...props
}: { lead: Lead } & Pick<MutationButtonProps, 'variant' | 'style'>): ReactNode {
  const { t } = useTranslation();

  function showConversionToast(row: Lead): void {
    const name = formatCustomerName(row.customer_name ?? '', row.phone, t);
    showToast(t('leads.converted', { name }));
  }

  return (
    lead.customer_id === null && (
      <MutationButton
        icon="account-convert-outline"
        label={t('leads.convert')}
        request={api => convertLead(api, lead.id)}
        onSuccess={showConversionToast}
        {...props}
      />
    )
  );
}

function MutationButton({ request, onSuccess, ...props }: MutationButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const { run, isBusy } = useRowMutation('leads', request, onSuccess);
  return <Button {...props} isBusy={isBusy} isDisabled={isOffline} onPress={run} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  mainButton: { flexGrow: 4, maxWidth: '100%' },
});
