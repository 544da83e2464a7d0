import type { LeadSummary } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LEAD_STAGES, type LeadStage } from '../rules/leadStages';
import { Chip } from '../ui/Chip';
import { ChipBar } from '../ui/ChipBar';

interface StageFilterBarProps {
  /** Undefined selects every stage. */
  stage: LeadStage | undefined;
  summary: LeadSummary | undefined;
  onChange: (stage: LeadStage | undefined) => void;
}

export function StageFilterBar({ stage, summary, onChange }: StageFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <Chip label={t('leads.all')} isSelected={!stage} onPress={() => onChange(undefined)} />
      {LEAD_STAGES.map(option => (
        <Chip
          key={option}
          label={t(`leads.stages.${option}`)}
          count={summary?.[option]}
          isSelected={option === stage}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipBar>
  );
}
