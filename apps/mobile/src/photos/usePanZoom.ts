import { duration } from '@baton/design';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  clampTransform,
  IDENTITY_TRANSFORM,
  type Point,
  type Size,
  type Transform,
  type ZoomLayout,
  zoomTransform,
} from './geometry';

const DOUBLE_TAP_SCALE = 2.5;

export interface PanZoom {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  layout: ZoomLayout;
  transform: SharedValue<Transform>;
  multiplyScale: (factor: number) => void;
  resetTransform: () => void;
}

/** Pan, pinch and double-tap zoom, on the UI thread. `stage` is the view that receives them. */
export function usePanZoom(layout: ZoomLayout, stage: Size): PanZoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  function convertToFocus(x: number, y: number): Point {
    'worklet';
    return { x: x - stage.width / 2, y: y - stage.height / 2 };
  }

  function animateZoom(factor: number, focus: Point): void {
    'worklet';
    const target = zoomTransform(transform.get(), factor, focus, layout);
    transform.set(withTiming({ ...target }, { duration: duration.normal }));
  }

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = transform.get();
      transform.set(clampTransform({ x: x + changeX, y: y + changeY, scale }, layout));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focus = convertToFocus(focalX, focalY);
      transform.set(zoomTransform(transform.get(), scaleChange, focus, layout));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const { scale } = transform.get();
      animateZoom(scale > 1 ? 0 : DOUBLE_TAP_SCALE, convertToFocus(x, y));
    },
  });

  return {
    gesture: useSimultaneousGestures(pan, pinch, doubleTap),
    layout,
    transform,
    multiplyScale: factor => animateZoom(factor, { x: 0, y: 0 }),
    resetTransform: () => transform.set(IDENTITY_TRANSFORM),
  };
}
