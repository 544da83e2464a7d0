import type { ModeChange } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../native/useNow';
import { getFirstName } from '../rules/initials';
import { preventLineBreaks } from '../rules/lineBreaks';
import { formatDay, formatTime } from '../rules/timeFormat';
import { useMemberName } from '../session/sessionContext';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';

export function DaySeparator({ timestamp }: { timestamp: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow('day');
  return (
    <Text role="heading" variant="detailStrong" color="textSubtle" style={styles.line}>
      {formatDay(timestamp, now, t)}
    </Text>
  );
}

export function UnreadDivider(): ReactNode {
  const { t } = useTranslation();
  const ruleStyle = [styles.rule, { backgroundColor: useColors().accent }];
  return (
    <View style={styles.divider}>
      <View style={ruleStyle} />
      <Text role="heading" variant="detailStrong" color="accent" style={styles.line}>
        {t('thread.timeline.unread')}
      </Text>
      <View style={ruleStyle} />
    </View>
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
      {description}
      {preventLineBreaks(` · ${formatTime(modeChange.at)}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  divider: { alignItems: 'center', flexDirection: 'row' },
  rule: { flex: 1, height: 1, opacity: 0.4 },
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, textAlign: 'center' },
});
