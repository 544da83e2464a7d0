import type { ModeChange } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNow } from '../native/useNow';
import { getFirstName } from '../rules/initials';
import { formatDay, formatTime } from '../rules/timeFormat';
import { useMemberName } from '../session/sessionContext';
import { Text } from '../ui/Text';

export function DaySeparator({ timestamp }: { timestamp: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow('day');
  return (
    <Text role="heading" variant="detailStrong" color="textSubtle" style={styles.line}>
      {formatDay(timestamp, now, t)}
    </Text>
  );
}

export function ModeChangeLine({ modeChange }: { modeChange: ModeChange }): ReactNode {
  const { t } = useTranslation();
  const name = getFirstName(useMemberName(modeChange.by_member));
  const { reason } = modeChange;
  const description =
    reason === 'take_control' || reason === 'manual'
      ? t(`thread.modeChange.${reason}`, { name, mode: t(`common.modes.${modeChange.to_mode}`) })
      : t('thread.modeChange.handoff', { reason: t(`thread.handoffReasons.${reason}`) });
  return (
    <Text variant="detailStrong" color="textSubtle" style={styles.line}>
      {description} · {formatTime(modeChange.at)}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, textAlign: 'center' },
});
