import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '../i18n/i18n';
import { SheetHost } from '../ui/SheetHost';
import { createDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = DateTime.local(2027, 1, 10, 11);
const PICKED_DAY = new Date(2027, 0, 14, 11);
const PICKED_TIME = new Date(2027, 0, 14, 15, 30, 42);
const EXPECTED_ISO = DateTime.local(2027, 1, 14, 15, 30).toISO();

/** Returns a mock that receives the result as an ISO string, or null. */
function renderDialog(platform: 'android' | 'ios') {
  const { Dialog } = createDatePicker(platform);
  const onResult = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SheetHost>
          <Dialog
            title="Due"
            initialValue={INITIAL_VALUE}
            onClose={value => onResult(value && value.toISO())}
          />
        </SheetHost>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
  return onResult;
}

function getAndroidOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

describe('on iOS', () => {
  it('returns the picked minute on Done', () => {
    const onResult = renderDialog('ios');

    act(() => jest.mocked(DateTimePicker).mock.lastCall[0].onValueChange({}, PICKED_TIME));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onResult.mock.calls).toEqual([[EXPECTED_ISO]]);
  });

  it('returns null when the sheet is dismissed', () => {
    const onResult = renderDialog('ios');

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onResult.mock.calls).toEqual([[null]]);
  });
});

describe('on Android', () => {
  it('opens the time dialog on the picked day', async () => {
    renderDialog('android');

    await act(async () => getAndroidOptions().onValueChange({}, PICKED_DAY));

    expect(getAndroidOptions()).toMatchObject({ mode: 'time', value: PICKED_DAY });
  });

  it('returns the picked minute after both dialogs', async () => {
    const onResult = renderDialog('android');

    await act(async () => getAndroidOptions().onValueChange({}, PICKED_DAY));
    await act(async () => getAndroidOptions().onValueChange({}, PICKED_TIME));

    expect(onResult.mock.calls).toEqual([[EXPECTED_ISO]]);
  });

  it.each(['onDismiss', 'onError'])('returns null after %s', async callbackName => {
    const onResult = renderDialog('android');

    await act(async () => getAndroidOptions()[callbackName]());

    expect(onResult.mock.calls).toEqual([[null]]);
  });
});
