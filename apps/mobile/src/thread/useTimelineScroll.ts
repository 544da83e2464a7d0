import type { Message } from '@baton/contracts';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import type { PagedList } from '../session/usePagedList';
import type { TimelineItem } from './timelineItems';

const END_THRESHOLD = 48;
// Leaves the messages just before the anchor in view.
const ANCHOR_SCROLL_PARAMS = { viewOffset: -120 };

/** The message at which a timeline opens instead of its end. */
export interface TimelineAnchor {
  messageId: string;
  newerMessages: PagedList<Message>;
  onEndVisibilityChange: (isEndVisible: boolean) => void;
}

interface ScrollProps extends Pick<
  FlashListProps<TimelineItem>,
  | 'onScroll'
  | 'onLayout'
  | 'onContentSizeChange'
  | 'initialScrollIndex'
  | 'initialScrollIndexParams'
  | 'onViewableItemsChanged'
> {
  ref: RefObject<FlashListRef<TimelineItem> | null>;
}

/**
 * Keeps the newest item in view as items arrive and the keyboard opens, unless the member has
 * scrolled up. Sending a message returns to it.
 */
export function useTimelineScroll(
  items: TimelineItem[],
  unsentCount: number,
  anchor?: TimelineAnchor
): ScrollProps {
  const hasAnchor = anchor !== undefined;
  const ref = useRef<FlashListRef<TimelineItem>>(null);
  const isFollowingEnd = useRef(!hasAnchor);
  const previousOffset = useRef(0);

  useEffect(() => {
    if (unsentCount > 0 && !hasAnchor) {
      isFollowingEnd.current = true;
    }
  }, [unsentCount, hasAnchor]);

  function followEnd(): void {
    if (isFollowingEnd.current) {
      ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return {
    ref,
    ...(anchor && {
      initialScrollIndex: items.findIndex(item => item.key === anchor.messageId),
      initialScrollIndexParams: ANCHOR_SCROLL_PARAMS,
      onViewableItemsChanged: ({ viewableItems }) =>
        anchor.onEndVisibilityChange(viewableItems.some(({ index }) => index === items.length - 1)),
    }),
    onLayout: followEnd,
    onContentSizeChange: followEnd,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      if (contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD) {
        isFollowingEnd.current = !anchor?.newerMessages.hasMore;
      } else if (contentOffset.y < previousOffset.current) {
        isFollowingEnd.current = false;
      }
      previousOffset.current = contentOffset.y;
    },
  };
}
