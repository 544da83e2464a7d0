import type { ReadinessSummary } from '@baton/contracts';
import { radius } from '@baton/design';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, useColors } from '../ui/theme';

// The light theme's warning and danger colors are too alike to be adjacent segments.
export const OUTCOMES = [
  { name: 'approved', color: 'success' },
  { name: 'edited', color: 'accent' },
  { name: 'rejected', color: 'danger' },
] as const;

export type OutcomeCounts = Pick<ReadinessSummary, 'approved' | 'edited' | 'rejected'>;

interface OutcomeBarProps {
  counts: OutcomeCounts | undefined;
  /** Replaces the horizontal track. */
  style?: StyleProp<ViewStyle>;
}

/** A stacked bar. Screen readers skip it, so the caller also states `counts` as text. */
export function OutcomeBar({ counts, style }: OutcomeBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, style ?? styles.track]}>
      {OUTCOMES.filter(({ name }) => counts?.[name]).map(({ name, color }) => (
        <View key={name} style={{ backgroundColor: colors[color], flex: counts?.[name] }} />
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: { backgroundColor: colors.surfaceRaised, overflow: 'hidden' },
  track: { borderRadius: radius.pill, flexDirection: 'row', gap: 2, height: 8 },
}));
