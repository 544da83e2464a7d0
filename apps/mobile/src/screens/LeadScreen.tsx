import type { Lead } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fetchLead, updateLead } from '../api/leads';
import { ConvertButton, LeadActions } from '../leads/LeadActions';
import { LeadAvatar } from '../leads/LeadAvatar';
import { LeadDetails } from '../leads/LeadDetails';
import { STAGE_TONES } from '../leads/StageBadge';
import { StageProgress } from '../leads/StageProgress';
import { useAmountText } from '../leads/useAmountText';
import { TemplateButton } from '../messages/TemplateButton';
import type { ScreenProps } from '../routes/routes';
import { useStackNavigation } from '../routes/useStackNavigation';
import { canEditLead, isClosedStage, type LeadStage } from '../rules/leadStages';
import { hasPermission } from '../rules/permissions';
import { OfflineBanner } from '../session/OfflineBanner';
import { RowScreen } from '../session/RowScreen';
import { useCurrentMember } from '../session/sessionContext';
import { useRowMutation } from '../session/useRowMutation';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';

export function LeadScreen({ route }: ScreenProps<'Lead'>): ReactNode {
  return (
    <RowScreen resource="leads" id={route.params.leadId} fetchRow={fetchLead}>
      {lead => <LeadContent lead={lead} />}
    </RowScreen>
  );
}

function LeadContent({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const member = useCurrentMember();
  const amount = useAmountText(lead.value_cents);
  const changeStage = useRowMutation('leads', (api, stage: LeadStage) =>
    updateLead(api, lead.id, { stage })
  );
  const canManage = hasPermission(member, 'manage_leads');
  const canEdit = canEditLead(member, lead);

  function addFollowUpTask(): void {
    navigation.navigate('TaskEditor', {
      customerId: lead.customer_id ?? undefined,
      customerName: lead.customer_name,
      leadId: lead.id,
      initialTitle: t('leads.followUp', { name: lead.name }),
    });
  }

  return (
    <>
      <StackHeader
        title={t('leads.label')}
        trailing={
          canEdit && (
            <Button
              variant="link"
              label={t('forms.edit')}
              onPress={() => navigation.navigate('LeadEditor', { leadId: lead.id })}
            />
          )
        }
      />
      <OfflineBanner detail={t('forms.offline')} />
      <ScrollContent style={styles.content}>
        <View style={styles.identity}>
          <LeadAvatar lead={lead} size={56} />
          <View style={styles.texts}>
            <Text role="heading" variant="heading" selectable>
              {lead.name}
            </Text>
            <Text color="textMuted">
              {amount ? t('leads.estimate', { amount }) : t('leads.noEstimate')}
            </Text>
          </View>
        </View>
        <StageProgress stage={lead.stage} onChange={canEdit ? changeStage.run : undefined} />
        {isClosedStage(lead.stage) && (
          <Notice
            icon="lock-outline"
            tone={STAGE_TONES[lead.stage]}
            text={t(`leads.${canManage ? 'closedForManager' : 'closed'}.${lead.stage}`)}
          />
        )}
        {!isClosedStage(lead.stage) && !canManage && (
          <Notice icon="lock-outline" tone="neutral" text={t('leads.readOnly')} />
        )}
        <LeadDetails lead={lead} />
        {lead.phone && (
          <TemplateButton label={t('messages.templates.start')} recipient={{ lead_id: lead.id }} />
        )}
        <Button
          variant="secondary"
          icon="calendar-plus"
          label={t('tasks.add')}
          onPress={addFollowUpTask}
        />
        {canEdit && <ConvertButton lead={lead} variant="secondary" />}
      </ScrollContent>
      {canManage && <LeadActions lead={lead} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  identity: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
