import { MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  value: Value;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  value,
  options,
  getLabel,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.tab, option === value && styles.selected]}
        >
          <Text
            variant="detailStrong"
            color={option === value ? 'onAccent' : 'textMuted'}
            style={styles.label}
          >
            {getLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
    flexDirection: 'row',
  },
  // The border insets the selected fill and keeps the whole track tappable.
  tab: {
    borderColor: colors.surfaceRaised,
    borderRadius: radius.control,
    borderWidth: 3,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  selected: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
