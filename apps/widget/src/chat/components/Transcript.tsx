import { Fragment, type JSX } from 'preact';
import { useLayoutEffect, useMemo, useRef } from 'preact/hooks';

import { PERSON_ICON } from '../../iconPaths';
import type { ChatController } from '../ChatController';
import { formatDay, getDayStart } from '../formats';
import type { ChatState } from '../store';
import { text } from '../text';
import { listTranscriptItems, type TranscriptItem } from '../transcriptItems';
import { Bubble } from './Bubble';
import { EarlierMessagesButton } from './EarlierMessagesButton';
import { Icon } from './Icon';
import { LinkedText } from './LinkedText';
import { LoadError } from './LoadError';

interface TranscriptProps {
  controller: ChatController;
  state: ChatState;
  onEditProfile: () => void;
}

export function Transcript({ controller, state, onEditProfile }: TranscriptProps): JSX.Element {
  const { widget, messages, outbox, historyStatus } = state;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const newestClientId = outbox.at(-1)?.clientId;

  useLayoutEffect(() => {
    if (newestClientId) {
      // The scroller is a reversed column, so offset 0 is its end.
      scrollerRef.current?.scrollTo(0, 0);
    }
  }, [newestClientId]);

  // Memoized, so that a keystroke in the composer renders no bubble.
  const bubbles = useMemo(
    () =>
      listTranscriptItems(messages, outbox).map((item, index, items) => (
        <Fragment key={item.key}>
          {startsNewDay(item, items[index - 1]) && <h2 class="day">{formatDay(item.createdAt)}</h2>}
          <Bubble
            item={item}
            teamName={widget.organization_name}
            controller={controller}
            onAction={() => scrollerRef.current?.focus()}
          />
        </Fragment>
      )),
    [controller, messages, outbox, widget.organization_name]
  );

  return (
    <div
      class="transcript"
      ref={scrollerRef}
      role="region"
      aria-label={text.transcript}
      tabIndex={0}
    >
      <div class="transcript-content">
        {historyStatus === 'loading' && (
          <div class="skeleton" role="progressbar" aria-label={text.loading}>
            <span />
            <span />
            <span />
          </div>
        )}
        {historyStatus === 'failed' && (
          <LoadError message={text.loadFailed} onRetry={() => controller.resumeSync()} />
        )}
        {state.earlierPageUrl && <EarlierMessagesButton session={controller.session} />}
        {historyStatus === 'loaded' && !state.earlierPageUrl && (
          <div class="bubble">
            <LinkedText value={widget.greeting || text.greeting} />
          </div>
        )}
        {/* A new element for the loaded history, so that screen readers announce only later messages. */}
        <div key={historyStatus} class="messages" role="log" aria-relevant="additions">
          {bubbles}
        </div>
        {historyStatus === 'loaded' && shouldAskForProfile(state) && (
          <button class="chip" onClick={onEditProfile}>
            <Icon path={PERSON_ICON} />
            {text.profilePrompt}
          </button>
        )}
      </div>
    </div>
  );
}

function startsNewDay(item: TranscriptItem, previous: TranscriptItem | undefined): boolean {
  return !previous || getDayStart(previous.createdAt) !== getDayStart(item.createdAt);
}

/** Asks while the visitor waits for a reply, which is when they may leave without one. */
function shouldAskForProfile({ profile, messages }: ChatState): boolean {
  return !Object.values(profile).some(Boolean) && messages.at(-1)?.direction !== 'outbound';
}
