import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '../i18n/i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

function Menu() {
  const [title, setTitle] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="More actions" onPress={() => setTitle('Menu')} />
      {title && (
        <Sheet key={title} title={title} onClose={() => setTitle(null)}>
          <Button label="Assign" onPress={() => setTitle('Members')} />
          <Button label="Delete" onPress={() => setIsConfirming(true)} />
        </Sheet>
      )}
      {isConfirming && <Sheet title="Delete this?" onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  act(() => jest.runOnlyPendingTimers());
}

function listFocusedLabels() {
  return jest
    .mocked(AccessibilityInfo.sendAccessibilityEvent)
    .mock.calls.filter(([, eventType]) => eventType === 'focus')
    .map(([{ props }]) => props.accessibilityLabel ?? props.children);
}

beforeEach(() => {
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  render(
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SheetHost>
          <Menu />
        </SheetHost>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
  pressButton('More actions');
});

it("moves the screen reader's focus to its title", () => {
  expect(listFocusedLabels()).toEqual(['Menu']);
});

it('hides the screen beneath it from the screen reader', () => {
  expect(screen.queryByText('More actions')).toBeNull();
});

it('returns the focus to the control that opened it', () => {
  pressButton('Close');

  expect(listFocusedLabels()).toEqual(['Menu', 'More actions']);
});

it('returns the focus to the control that opened the sheet that it replaced', () => {
  pressButton('Assign');

  pressButton('Close');

  expect(listFocusedLabels()).toEqual(['Menu', 'Members', 'More actions']);
});

it('returns the focus to a control in the sheet beneath it', () => {
  pressButton('Delete');

  pressButton('Close');

  expect(listFocusedLabels()).toEqual(['Menu', 'Delete this?', 'Delete']);
});
