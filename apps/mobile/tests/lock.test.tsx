import { screen } from '@testing-library/react-native';

import { showToast } from '../src/ui/toast';
import { createSignedInEnvironment, CREDENTIALS, restartProcess } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderThread,
} from './support/renderApp';

const CUSTOMER_TEXT = 'Can you deliver on Saturday?';

let environment, device, server;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  ({ device, server } = environment);
});

function submitPromptResult(result) {
  return applyChange(() => device.biometrics.openPrompt.getState().submitResult(result));
}

function lockApp() {
  return applyChange(() => device.simulateBackground({ minutes: 2 }));
}

function expectHidden(text: string) {
  // Queries skip what is hidden from screen readers.
  expect(screen.queryByText(text)).toBeNull();
  const [element] = screen.getAllByText(text, { includeHiddenElements: true });
  expect(element).not.toBeVisible();
}

describe('with the lock on', () => {
  let conversation;

  beforeEach(async () => {
    await environment.account.preferences.updateValues({ isLockEnabled: true });
    environment.account.lock.recordVerification();
    conversation = await renderThread(environment, { mode: 'human' });
  });

  async function failThreePrompts() {
    await lockApp();
    await submitPromptResult('failed');
    await pressButton('Unlock');
    await submitPromptResult('cancelled');
    await pressButton('Unlock');
    await submitPromptResult('failed');
  }

  it('shows the Lock screen and no data after 2 minutes in the background', async () => {
    await lockApp();

    expect(screen.getByText('Baton is locked')).toBeVisible();
    expectHidden(CUSTOMER_TEXT);
  });

  it('shows the Lock screen and no data at a cold start', async () => {
    screen.unmount();

    await renderApp(await restartProcess(environment));

    expect(screen.getByText('Baton is locked')).toBeVisible();
    expectHidden(conversation.customer_name);
  });

  it.each(['inactive', 'background'])('hides the data while the app is %s', async state => {
    await applyChange(() => device.lifecycle.setState(state));

    expectHidden(CUSTOMER_TEXT);
  });

  it('hides an open sheet', async () => {
    await pressButton('More actions');

    await lockApp();

    expectHidden('Close conversation');
  });

  it('hides a toast', async () => {
    await applyChange(() => showToast('Dan took control first.'));

    await lockApp();

    expectHidden('Dan took control first.');
  });

  it('keeps typed text through an unlock', async () => {
    await fillField('Message', 'Hola');
    await lockApp();

    await submitPromptResult('success');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hola');
  });

  it('leaves a message unread that arrives while locked', async () => {
    await lockApp();

    await applyChange(() => server.saveRow('conversations', { ...conversation, unread_count: 1 }));

    expect(server.listRequests(`POST /conversations/${conversation.id}/read`)).toEqual([]);
  });

  it('unlocks with the device passcode after three failed prompts', async () => {
    await failThreePrompts();

    await pressButton('Use device passcode');
    expect(device.biometrics.openPrompt.getState().method).toBe('passcode');
    await submitPromptResult('success');

    expect(screen.getByText(CUSTOMER_TEXT)).toBeOnTheScreen();
  });

  it('offers the passcode at once when the enrolment was removed', async () => {
    device.biometrics.availability.biometrics.setState(false);

    await lockApp();

    expect(screen.getByRole('button', { name: 'Use device passcode' })).toBeVisible();
  });

  describe('after a sign-out from the Lock screen', () => {
    beforeEach(async () => {
      device.biometrics.nextResult.setState('failed');
      await lockApp();
      await pressButton('Can’t unlock?');
      await pressButton('Sign out');
      await fillField('Work e-mail', CREDENTIALS.email);
    });

    it('unlocks at sign-in with a password', async () => {
      server.setRoute('POST /auth/password', () => CREDENTIALS);

      await pressButton('Use a password');
      await fillField('Password', 'correct');
      await pressButton('Sign in');

      expect(screen.getByText(conversation.customer_name)).toBeOnTheScreen();
    });

    it('stays locked at sign-in with an e-mailed code', async () => {
      server.setRoute('POST /auth/code', () => undefined);
      server.setRoute('POST /auth/verify', () => CREDENTIALS);

      await pressButton('E-mail me a code');
      await fillField('6-digit code', '123456');
      await pressButton('Sign in');

      expect(screen.getByText('Baton is locked')).toBeVisible();
    });
  });

  describe('where the system has no passcode prompt', () => {
    beforeEach(async () => {
      device.biometrics.availability.passcode.setState(false);
      server.setRoute('POST /auth/confirm-password', ({ body }) => {
        if (body.password !== 'correct') {
          throw new HttpFailure(400, { code: 'incorrect_password' });
        }
      });
      await failThreePrompts();
    });

    async function submitPassword(password: string) {
      await fillField('Password', password);
      await pressButton('Unlock');
    }

    it("unlocks with the account's password", async () => {
      await submitPassword('correct');

      expect(screen.getByText(CUSTOMER_TEXT)).toBeOnTheScreen();
    });

    it('stays locked after an incorrect password', async () => {
      await submitPassword('incorrect');

      expect(screen.getByText('That password is not right.')).toBeVisible();
      expectHidden(CUSTOMER_TEXT);
    });

    it('stays locked when the server is unreachable', async () => {
      server.failure = new HttpFailure(null);

      await submitPassword('correct');

      expect(screen.getByText(/cannot reach the server/)).toBeVisible();
      expectHidden(CUSTOMER_TEXT);
    });

    it('still unlocks with biometrics', async () => {
      await pressButton('Try biometrics again');
      await submitPromptResult('success');

      expect(screen.getByText(CUSTOMER_TEXT)).toBeOnTheScreen();
    });
  });
});

describe('the Settings switch', () => {
  async function openSettings() {
    await renderApp(environment);
    await pressElement(screen.getByText('Settings'));
  }

  function getSwitch() {
    return screen.getByRole('switch', { name: /Biometric lock/ });
  }

  it.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
  ])('after the prompt result %s has the value %s', async (result, expected) => {
    await openSettings();

    await pressElement(getSwitch());
    await submitPromptResult(result);

    expect(environment.account.preferences.store.getState().isLockEnabled).toBe(expected);
    expect(screen.queryByText('Baton is locked')).toBeNull();
  });

  describe('with no biometrics enrolled', () => {
    beforeEach(async () => {
      device.biometrics.availability.biometrics.setState(false);
      await openSettings();
    });

    it('is disabled and shows a hint', () => {
      expect(getSwitch()).toBeDisabled();
      expect(screen.getByText(/Set up a fingerprint or face/)).toBeOnTheScreen();
    });

    it('removes the hint when the member returns from enrolling', async () => {
      await applyChange(() => device.lifecycle.setState('background'));
      device.biometrics.availability.biometrics.setState(true);

      await applyChange(() => device.lifecycle.setState('active'));

      expect(screen.queryByText(/Set up a fingerprint or face/)).toBeNull();
    });
  });
});
