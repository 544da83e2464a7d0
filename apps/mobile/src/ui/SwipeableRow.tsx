import { spacing } from '@baton/design';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, useColors } from './theme';

const ACTION_WIDTH = 112;
const TRIGGER_DISTANCE = 88;

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: 'accent' | 'success';
  onSwipe: () => void;
}

interface SwipeableRowProps {
  /** Runs on a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Runs on a swipe to the left. */
  trailingAction?: SwipeAction;
  children: ReactNode;
}

/** A swipe is a shortcut: each action must also be reachable by a tap. */
export function SwipeableRow({
  leadingAction,
  trailingAction,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const ref = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection): void {
    ref.current?.close();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction)?.onSwipe();
  }

  return (
    <Swipeable
      ref={ref}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leadingAction && (() => <ActionPanel {...leadingAction} />)}
      renderRightActions={trailingAction && (() => <ActionPanel {...trailingAction} />)}
      onSwipeableWillOpen={runAction}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

function ActionPanel({ label, icon, color }: SwipeAction): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor }]}>
      <Icon name={icon} color="onAccent" />
      <Text variant="detailStrong" color="onAccent" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  content: { backgroundColor: colors.background },
  panel: { alignItems: 'center', gap: spacing.xs, justifyContent: 'center', width: ACTION_WIDTH },
}));
