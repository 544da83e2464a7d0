import { duration } from '@baton/design';
import type { ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSE_DISTANCE = 72;
/** Points per second. */
const CLOSE_VELOCITY = 800;

interface DragToClose {
  gesture: ReturnType<typeof usePanGesture>;
  style: AnimatedStyle<ViewStyle>;
}

/** `style` follows a downward `gesture`. A long or fast one calls `onClose`. */
export function useDragToClose(onClose: () => void): DragToClose {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      'worklet';
      if (!canceled && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
        scheduleOnRN(onClose);
      }
      offset.set(withTiming(0, { duration: duration.normal }));
    },
  });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, style };
}
