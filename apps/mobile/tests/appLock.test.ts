import {
  advanceTime,
  createSignedInEnvironment,
  CREDENTIALS,
  restartProcess,
} from './support/environment';

let environment, account, device;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  ({ account, device } = environment);
  await account.preferences.updateValues({ isLockEnabled: true });
  account.lock.recordVerification();
});

function getLockStatus() {
  return account.lock.store.getState().status;
}

it.each([
  [60, 'unlocked'],
  [61, 'locked'],
])('after %i seconds in the background is %s', (seconds, expected) => {
  device.simulateBackground({ seconds });

  expect(getLockStatus()).toBe(expected);
});

it('locks when the clock was set backwards', () => {
  device.simulateBackground({ seconds: -1 });

  expect(getLockStatus()).toBe('locked');
});

it('locks at a cold start', async () => {
  ({ account } = await restartProcess(environment));

  expect(getLockStatus()).toBe('locked');
});

it('stays locked after a second, short period in the background', () => {
  device.simulateBackground({ minutes: 2 });
  device.simulateBackground({ seconds: 1 });

  expect(getLockStatus()).toBe('locked');
});

it('does not accumulate short periods in the background', () => {
  device.simulateBackground({ seconds: 40 });
  device.simulateBackground({ seconds: 40 });

  expect(getLockStatus()).toBe('unlocked');
});

it('does not count time during a system prompt', () => {
  device.lifecycle.setState('inactive');
  device.clock.shiftTime({ minutes: 2 });
  device.lifecycle.setState('active');

  expect(getLockStatus()).toBe('unlocked');
});

it('counts the time after a verification that ends in the background', () => {
  device.lifecycle.setState('background');
  account.lock.recordVerification();
  device.clock.shiftTime({ minutes: 2 });
  device.lifecycle.setState('active');

  expect(getLockStatus()).toBe('locked');
});

it('never locks while the setting is off', async () => {
  await account.preferences.updateValues({ isLockEnabled: false });

  device.simulateBackground({ hours: 1 });

  expect(getLockStatus()).toBe('unlocked');
});

describe('after a sign-out while locked', () => {
  beforeEach(async () => {
    device.simulateBackground({ minutes: 2 });
    await account.signOut(async () => true);
  });

  it('does not cover the sign-in screen', () => {
    expect(getLockStatus()).toBe('unlocked');
  });

  it('does not accept a new sign-in as verification', async () => {
    await account.signIn(CREDENTIALS);

    expect(getLockStatus()).toBe('locked');
  });
});

it('resolves a wait that began in the background only after the unlock', async () => {
  const onUnlocked = jest.fn();
  device.lifecycle.setState('background');
  account.lock.waitUntilUnlocked().then(onUnlocked);
  device.simulateBackground({ minutes: 2 });
  await advanceTime(0);
  expect(onUnlocked).not.toHaveBeenCalled();

  account.lock.recordVerification();
  await advanceTime(0);

  expect(onUnlocked).toHaveBeenCalled();
});
