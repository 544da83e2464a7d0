import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

function renderRow(props = {}) {
  const onChange = jest.fn();
  render(<SwitchRow icon="fingerprint" title="Lock" value onChange={onChange} {...props} />);
  return onChange;
}

it.each([true, false])('toggles the value %s on a press of its title', value => {
  const onChange = renderRow({ value });

  fireEvent.press(screen.getByText('Lock'));

  expect(onChange.mock.calls).toEqual([[!value]]);
});

it('ignores a press while it is disabled', () => {
  const onChange = renderRow({ isDisabled: true });

  fireEvent.press(screen.getByText('Lock'));

  expect(onChange).not.toHaveBeenCalled();
});

it('is one switch to a screen reader, named by its title and subtitle', () => {
  renderRow({ subtitle: 'After a minute' });

  expect(screen.getByRole('switch')).toHaveAccessibleName(/Lock.*After a minute/);
});
