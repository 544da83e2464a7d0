import fc from 'fast-check';

import { buildConversation } from './support/builders';
import {
  advanceTime,
  createSignedInEnvironment,
  getSession,
  restartProcess,
} from './support/environment';
import { HttpFailure } from './support/FakeServer';

const CONVERSATION_IDS = ['a', 'b'];
const SEED = 1;
const RUN_COUNT = 200;
// Longer than the slowest request plus the longest backoff delay.
const MAX_ATTEMPT_DURATION_MS = 60_000;

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('send'),
      conversationId: fc.constantFrom(...CONVERSATION_IDS),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(8000) }) },
  fc.record({ type: fc.constant('network'), hasNetwork: fc.boolean() }),
  fc.record({ type: fc.constant('restart') })
);

/** The result of one POST /messages. With `isStored`, the failure follows the server's commit. */
const faultArbitrary = fc.record({
  status: fc.constantFrom(null, 429, 500, 503),
  isStored: fc.boolean(),
});

const attemptArbitrary = fc.record({
  requestDelayMs: fc.nat(3000),
  responseDelayMs: fc.nat(3000),
  fault: fc.option(faultArbitrary, { freq: 2 }),
});

function waitForTimer(durationMs: number) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

function mockSendAttempts(server, attempts) {
  const remainingAttempts = [...attempts];
  server.setRoute('POST /messages', async request => {
    const { requestDelayMs = 0, responseDelayMs = 0, fault } = remainingAttempts.shift() ?? {};
    await waitForTimer(requestDelayMs);
    const message = !fault || fault.isStored ? server.storeMessage(request) : null;
    await waitForTimer(responseDelayMs);
    if (fault) {
      throw new HttpFailure(fault.status);
    }
    return message;
  });
}

async function checkScenario(steps, attempts) {
  jest.clearAllTimers();
  let environment = await createSignedInEnvironment();
  for (const id of CONVERSATION_IDS) {
    environment.server.saveRow('conversations', buildConversation({ id }));
  }
  mockSendAttempts(environment.server, attempts);
  const expectedMessages = [];

  for (const { type, conversationId, durationMs, hasNetwork } of steps) {
    if (type === 'send') {
      const body = `Message ${expectedMessages.length}`;
      await getSession(environment).outbox.enqueueMessage({ conversationId, body });
      expectedMessages.push({ conversation_id: conversationId, body });
    } else if (type === 'wait') {
      await advanceTime(durationMs);
    } else if (type === 'network') {
      environment.device.network.setHasNetwork(hasNetwork);
    } else {
      environment = await restartProcess(environment);
    }
  }
  if (!environment.device.network.hasNetwork()) {
    environment.device.network.setHasNetwork(true);
  }
  await advanceTime((attempts.length + 1) * MAX_ATTEMPT_DURATION_MS);

  expect(environment.server.listRows('messages')).toMatchObject(expectedMessages);
  expect(await environment.device.storage.outbox.getAllKeys()).toEqual([]);
}

it('delivers every message once and in order through disconnects, failures and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(attemptArbitrary, { maxLength: 30, size: 'max' }),
      checkScenario
    ),
    { seed: SEED, numRuns: RUN_COUNT }
  ));
