import type { Calibration, Readiness } from '@baton/contracts';
import { Children, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPermission } from '../rules/permissions';
import { useCurrentMember } from '../session/sessionContext';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ScrollContent } from '../ui/ScrollContent';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { AutomationPauseRow } from './AutomationPause';
import { DailyChart } from './DailyChart';
import { OutcomeSummary } from './OutcomeSummary';
import { VerdictCard } from './VerdictCard';

const ENTRY_PAGE_SIZE = 20;

export function ReadinessReport({ readiness }: { readiness: Readiness }): ReactNode {
  const { t } = useTranslation();
  const canPause = hasPermission(useCurrentMember(), 'pause_automation');
  const [entryCount, setEntryCount] = useState(ENTRY_PAGE_SIZE);
  const { days, entries } = readiness;

  return (
    <ScrollContent>
      <VerdictCard summary={readiness.recent} />
      <Section label={t('review.readiness.automation')}>
        <CalibrationRow calibration={readiness.calibration} />
        {canPause && <AutomationPauseRow />}
      </Section>
      <Section label={t('review.readiness.period', { dayCount: days.length })}>
        {days.some(day => day.total > 0) && <DailyChart days={days} />}
      </Section>
      <Section label={t('review.readiness.unanswered')}>
        {readiness.unanswered_questions.map(({ question, conversation_count: count }) => (
          <ListRow
            key={question}
            title={question}
            trailing={<Badge label={t('review.readiness.chatCount', { count })} />}
          />
        ))}
      </Section>
      <Section label={t('review.readiness.rejections')}>
        {readiness.rejection_reasons.map(({ reason, count }) => (
          <ListRow
            key={reason ?? 'none'}
            title={t(`review.reject.reasons.${reason ?? 'none'}`)}
            trailing={<Text variant="bodyStrong">{count}</Text>}
          />
        ))}
      </Section>
      <Section label={t('review.readiness.entries')}>
        {entries.slice(0, entryCount).map(entry => (
          <OutcomeSummary key={entry.entry_id} title={entry.title} summary={entry} />
        ))}
        {entries.length > entryCount && (
          <Button
            variant="link"
            label={t('review.readiness.showMore')}
            onPress={() => setEntryCount(entryCount + ENTRY_PAGE_SIZE)}
          />
        )}
      </Section>
    </ScrollContent>
  );
}

/** Renders nothing without `children`. */
function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    Children.toArray(children).length > 0 && (
      <>
        <SectionLabel label={label} />
        <Card>{children}</Card>
      </>
    )
  );
}

function CalibrationRow({ calibration }: { calibration: Calibration }): ReactNode {
  const { t } = useTranslation();
  const status = calibration.threshold === null ? 'uncalibrated' : 'calibrated';
  const { confident_approved_count: approved, confident_count: total } = calibration;
  return (
    <ListRow
      icon="lightning-bolt-outline"
      title={t(`review.readiness.${status}`)}
      subtitle={t(`review.readiness.${status}Detail`, { approved, total })}
    />
  );
}
