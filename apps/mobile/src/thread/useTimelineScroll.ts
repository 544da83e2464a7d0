import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import type { TimelineItem } from './timelineItems';

const END_THRESHOLD = 48;

interface ScrollProps extends Pick<
  FlashListProps<TimelineItem>,
  'onScroll' | 'onLayout' | 'onContentSizeChange'
> {
  ref: RefObject<FlashListRef<TimelineItem> | null>;
}

/**
 * Keeps the newest item in view as items arrive and the keyboard opens, unless the member has
 * scrolled up. Sending a message returns to it.
 */
export function useTimelineScroll(unsentCount: number): ScrollProps {
  const ref = useRef<FlashListRef<TimelineItem>>(null);
  const isFollowingEnd = useRef(true);
  const previousOffset = useRef(0);

  useEffect(() => {
    if (unsentCount > 0) {
      isFollowingEnd.current = true;
    }
  }, [unsentCount]);

  function followEnd(): void {
    if (isFollowingEnd.current) {
      ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return {
    ref,
    onLayout: followEnd,
    onContentSizeChange: followEnd,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      if (contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD) {
        isFollowingEnd.current = true;
      } else if (contentOffset.y < previousOffset.current) {
        isFollowingEnd.current = false;
      }
      previousOffset.current = contentOffset.y;
    },
  };
}
