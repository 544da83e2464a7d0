import { radius } from '@baton/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone, useColors } from './theme';

interface IconCircleProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconCircle({ icon, tone, size = 44 }: IconCircleProps): ReactNode {
  const { fill, text } = getToneColors(tone);
  const backgroundColor = useColors()[fill];
  return (
    <View style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center' },
});
