import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { FormTextField } from './FormTextField';

function NameField(props) {
  const { control } = useForm({ defaultValues: { name: '' } });
  return <FormTextField control={control} name="name" label="Name" {...props} />;
}

it('announces its error', () => {
  render(<NameField error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

it('repeats its error when the screen reader reaches the field', () => {
  render(<NameField error="Enter a name." />);

  expect(screen.getByHintText('Enter a name.')).toBe(screen.getByLabelText('Name'));
});

it('calls onNext on the return key', () => {
  const onNext = jest.fn();
  render(<NameField onNext={onNext} />);

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(onNext).toHaveBeenCalled();
});
