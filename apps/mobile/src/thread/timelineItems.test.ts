import { DateTime } from 'luxon';

import { buildMessage } from '../../tests/support/builders';
import { buildTimelineItems } from './timelineItems';

const MIDNIGHT = DateTime.local(2027, 1, 10);
const EMPTY_CONTENTS = { modeChanges: [], notes: [], unsentEntries: [], memberId: 'ana' };

function buildTimestamp(seconds: number) {
  return MIDNIGHT.plus({ seconds }).toUTC().toISO({ suppressMilliseconds: true });
}

function listItemTypes(messageSeconds: number[], contents = {}) {
  const messages = messageSeconds
    .map(seconds => buildMessage({ created_at: buildTimestamp(seconds), client_id: 'sent' }))
    .reverse();
  return buildTimelineItems({ ...EMPTY_CONTENTS, messages, ...contents }).map(item => item.type);
}

it('sorts notes and mode changes between the messages around them', () => {
  const notes = [{ id: 'note', created_at: buildTimestamp(2) }];
  const modeChanges = [{ id: 'change', created_at: buildTimestamp(4) }];

  const types = listItemTypes([1, 3], { notes, modeChanges });

  expect(types).toEqual(['day', 'message', 'note', 'message', 'modeChange']);
});

it.each([0, 0.5])("starts a day %d seconds after the device's midnight", seconds => {
  const types = listItemTypes([-1, -0.001, seconds]);

  expect(types).toEqual(['day', 'message', 'message', 'day', 'message']);
});

it('omits an outbox entry whose message has arrived', () => {
  const unsentEntries = [{ clientId: 'sent', createdAt: buildTimestamp(1) }];

  expect(listItemTypes([1], { unsentEntries })).toEqual(['day', 'message']);
});

it('marks the consecutive messages of one member', () => {
  const messages = [null, null, 'dan', 'dan', 'ana']
    .map((authorId, index) =>
      buildMessage({ author_id: authorId, created_at: buildTimestamp(index) })
    )
    .reverse();
  const unsentEntries = [{ clientId: 'unsent', createdAt: buildTimestamp(9) }];

  const items = buildTimelineItems({ ...EMPTY_CONTENTS, messages, unsentEntries });

  const continuationKeys = items.filter(item => item.isContinuation).map(item => item.key);
  expect(continuationKeys).toEqual([messages[1].id, 'unsent']);
});
