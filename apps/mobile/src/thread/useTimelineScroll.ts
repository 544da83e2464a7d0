import type { Message } from '@baton/contracts';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';

import type { PagedList } from '../session/usePagedList';
import type { TimelineItem } from './timelineItems';

// A fraction of the visible height.
const START_THRESHOLD = 0.2;
const END_THRESHOLD = 48;
const JUMP_BUTTON_DISTANCE = 120;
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
  | 'onStartReachedThreshold'
  | 'onContentSizeChange'
  | 'initialScrollIndex'
  | 'initialScrollIndexParams'
  | 'onViewableItemsChanged'
> {
  ref: RefObject<FlashListRef<TimelineItem> | null>;
}

interface TimelineScroll {
  scrollProps: ScrollProps;
  /** False while the list follows its end, even if its start is in view. */
  isScrolledToStart: boolean;
  isFarFromEnd: boolean;
  scrollToEnd: () => void;
}

/**
 * Keeps the newest item in view as items arrive and the keyboard opens, unless the member has
 * scrolled up. Sending a message returns to it.
 */
export function useTimelineScroll(
  items: TimelineItem[],
  unsentCount: number,
  anchor?: TimelineAnchor
): TimelineScroll {
  const hasAnchor = anchor !== undefined;
  const ref = useRef<FlashListRef<TimelineItem>>(null);
  const isFollowingEnd = useRef(!hasAnchor);
  const previousScroll = useRef({ offset: 0, maxOffset: 0 });
  const [isScrolledToStart, setIsScrolledToStart] = useState(false);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  useEffect(() => {
    if (unsentCount > 0 && !hasAnchor) {
      isFollowingEnd.current = true;
    }
  }, [unsentCount, hasAnchor]);

  function scrollIfFollowingEnd(): void {
    if (isFollowingEnd.current) {
      ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  function scrollToEnd(): void {
    isFollowingEnd.current = true;
    scrollIfFollowingEnd();
  }

  const scrollProps: ScrollProps = {
    ref,
    ...(anchor && {
      initialScrollIndex: items.findIndex(item => item.key === anchor.messageId),
      initialScrollIndexParams: ANCHOR_SCROLL_PARAMS,
      onViewableItemsChanged: ({ viewableItems }) =>
        anchor.onEndVisibilityChange(viewableItems.some(({ index }) => index === items.length - 1)),
    }),
    onStartReachedThreshold: START_THRESHOLD,
    onLayout: scrollIfFollowingEnd,
    onContentSizeChange: scrollIfFollowingEnd,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const offset = contentOffset.y;
      const maxOffset = contentSize.height - layoutMeasurement.height;
      const previous = previousScroll.current;
      // Content that shrinks lowers the offset too, but by no more than it shrank.
      const hasScrolledUp = previous.offset - offset > Math.abs(previous.maxOffset - maxOffset);
      if (maxOffset - offset < END_THRESHOLD) {
        isFollowingEnd.current = !anchor?.newerMessages.hasMore;
      } else if (hasScrolledUp) {
        isFollowingEnd.current = false;
      }
      previousScroll.current = { offset, maxOffset };
      setIsScrolledToStart(
        !isFollowingEnd.current && offset <= START_THRESHOLD * layoutMeasurement.height
      );
      setIsFarFromEnd(!isFollowingEnd.current && maxOffset - offset > JUMP_BUTTON_DISTANCE);
    },
  };
  return { scrollProps, isScrolledToStart, isFarFromEnd, scrollToEnd };
}
