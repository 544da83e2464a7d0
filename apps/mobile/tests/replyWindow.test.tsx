import { screen } from '@testing-library/react-native';

import { buildDraft } from './support/builders';
import { HttpFailure } from './support/FakeServer';
import { applyChange, fillField, pressButton, pressElement } from './support/renderApp';
import { waitForTapGuard } from './support/review';
import { buildWindowFields, renderWhatsAppThread } from './support/whatsApp';

const NOTICE = 'Customer window closed; a template reply is required from the web console';

let device, server, conversation;

function closeWindow() {
  return applyChange(() => device.clock.shiftTime({ hours: 22 }), 10_000);
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('in Human mode', () => {
  beforeEach(async () => {
    ({ device, server, conversation } = await renderWhatsAppThread());
    await fillField('Message', 'It is back in stock');
  });

  it('shows the time left', () => {
    expect(screen.getByText('Window closes in 21 h')).toBeOnTheScreen();
  });

  describe('when the window closes', () => {
    beforeEach(closeWindow);

    it('disables sending', () => {
      expect(screen.getByText(NOTICE)).toBeOnTheScreen();
      expect(getButton('Send')).toBeDisabled();
      expect(getButton('Attach photo')).toBeDisabled();
    });

    it('keeps the text', () => {
      expect(screen.getByLabelText('Message')).toHaveDisplayValue('It is back in stock');
    });
  });

  it('enables Send again when the customer writes', async () => {
    await closeWindow();

    await applyChange(() =>
      server.saveRow('conversations', { ...conversation, ...buildWindowFields({ hours: 46 }) })
    );

    expect(getButton('Send')).toBeEnabled();
  });

  it('accepts a note after the window closes', async () => {
    await closeWindow();

    await pressElement(screen.getByRole('tab', { name: 'Note' }));
    await fillField('Internal note', 'Call him on Monday');

    expect(getButton('Save note')).toBeEnabled();
  });

  it("opens the console's template form for the conversation", async () => {
    server.setRoute('POST /template-links', ({ body }) => ({
      url: `https://inbox.example.com/${body.conversation_id}`,
    }));
    await closeWindow();

    await pressButton('Send a template');

    expect(device.launcher.lastTarget.getState()).toBe(
      `https://inbox.example.com/${conversation.id}`
    );
  });
});

describe('with a pending draft', () => {
  let draft;

  beforeEach(async () => {
    ({ device, server, conversation } = await renderWhatsAppThread({ mode: 'training' }));
    draft = buildDraft({ conversation_id: conversation.id });
    await applyChange(() => server.saveRow('drafts', draft));
    await waitForTapGuard();
  });

  describe('when the window closes', () => {
    beforeEach(closeWindow);

    it('disables Approve', () => {
      expect(screen.getByText(NOTICE)).toBeOnTheScreen();
      expect(getButton('Approve')).toBeDisabled();
    });

    it('keeps the draft', () => {
      expect(screen.getByText(draft.body)).toBeOnTheScreen();
    });
  });

  describe('when the server refuses an edit because the window has closed', () => {
    beforeEach(async () => {
      await pressButton('Edit then send');
      await fillField('Edited reply', 'My own words');
      server.failure = new HttpFailure(409, { code: 'window_closed' });
      await pressButton('Send');
    });

    it('states the reason', () => {
      expect(screen.getByText(/Over 24 hours have passed/)).toBeOnTheScreen();
    });

    it('keeps the edit', () => {
      expect(screen.getByLabelText('Edited reply')).toHaveDisplayValue('My own words');
    });
  });
});
