import type { ReactNode } from 'react';
import {
  Controller,
  type ControllerProps,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<ControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'> & {
    /** Makes the return key a Next key, which keeps the keyboard open. */
    onNext?: () => void;
  };

/** A TextField that is bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  onNext,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const nextKeyProps: Partial<TextFieldProps> | undefined = onNext && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          {...props}
          {...nextKeyProps}
        />
      )}
    />
  );
}
