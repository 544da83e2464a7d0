import type { Draft } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { approveDraft, rejectDraft } from '../api/drafts';
import { useIsWindowClosed } from '../messages/useReplyWindow';
import { useDraftReview } from '../review/useDraftReview';
import { useTapGuard } from '../review/useTapGuard';
import { OfflineTooltip } from '../session/OfflineTooltip';
import { useIsOffline, useSession, useStoredRow } from '../session/sessionContext';
import { startDraftEdit } from '../state/composers';
import { Button } from '../ui/Button';

export function DraftActions({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const approve = useDraftReview(api => approveDraft(api, draft.id));
  const reject = useDraftReview(api => rejectDraft(api, draft.id));
  const isWindowClosed = useIsWindowClosed(useStoredRow('conversations', draft.conversation_id));
  const isGuarded = useTapGuard(draft.id);
  const isDisabled = useIsOffline() || isGuarded || approve.isBusy || reject.isBusy;

  return (
    <OfflineTooltip>
      <View style={styles.actions}>
        <Button
          variant="danger"
          label={t('thread.draft.reject')}
          isBusy={reject.isBusy}
          isDisabled={isDisabled}
          onPress={reject.run}
          style={styles.secondary}
        />
        <Button
          variant="secondary"
          label={t('thread.draft.edit')}
          isDisabled={isDisabled}
          onPress={() => startDraftEdit(store, draft)}
          style={styles.secondary}
        />
        <Button
          icon="check"
          label={t('thread.draft.approve')}
          isBusy={approve.isBusy}
          isDisabled={isDisabled || isWindowClosed}
          onPress={approve.run}
          style={styles.primary}
        />
      </View>
    </OfflineTooltip>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 6 },
});
