import { MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LeadStage } from '../rules/leadStages';
import { Text } from '../ui/Text';
import { getToneColors, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { STAGE_TONES } from './StageBadge';

interface StageProgressProps {
  stage: LeadStage;
  /** Omitted while the lead is read-only. */
  onChange?: (stage: LeadStage) => void;
}

export function StageProgress({ stage, onChange }: StageProgressProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const steps: LeadStage[] = ['new', 'contacted', 'qualified', stage === 'lost' ? 'lost' : 'won'];
  const color = getToneColors(STAGE_TONES[stage]).text;

  function renderStep(step: LeadStage, index: number): ReactNode {
    const backgroundColor = colors[index <= steps.indexOf(stage) ? color : 'border'];
    const content = (
      <>
        <View style={[styles.bar, { backgroundColor }]} />
        <Text variant="detailStrong" color={step === stage ? color : 'textSubtle'}>
          {t(`leads.stages.${step}`)}
        </Text>
      </>
    );
    return onChange ? (
      <Touchable
        key={step}
        role="radio"
        aria-checked={step === stage}
        onPress={() => onChange(step)}
        style={styles.step}
      >
        {content}
      </Touchable>
    ) : (
      <View key={step} style={styles.step}>
        {content}
      </View>
    );
  }

  return (
    <View
      accessible={!onChange}
      role={onChange ? 'radiogroup' : 'img'}
      aria-label={`${t('leads.fields.stage')}: ${t(`leads.stages.${stage}`)}`}
      style={styles.steps}
    >
      {steps.map(renderStep)}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  step: {
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: '23%',
  },
  bar: { borderRadius: radius.pill, height: 6 },
});
