import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '../i18n/i18n';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { Text } from './Text';

beforeEach(() => {
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  render(
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SheetHost>
          <Text>Screen</Text>
          <Sheet title="Assign" onClose={jest.fn()}>
            <Text>Dan Kim</Text>
          </Sheet>
        </SheetHost>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
});

it("moves the screen reader's focus to its title", () => {
  act(() => jest.runOnlyPendingTimers());

  const [[instance, eventType]] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls;
  expect([instance.props.children, eventType]).toEqual(['Assign', 'focus']);
});

it('hides the screen beneath it from the screen reader', () => {
  expect(screen.queryByText('Screen')).toBeNull();
});
