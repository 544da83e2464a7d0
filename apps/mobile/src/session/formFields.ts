import type { TFunction } from 'i18next';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../api/errors';
import { countCharacters, EMAIL_PATTERN } from '../rules/limits';

interface TextLimits {
  maxLength: number;
  /** When set, blank text is refused with this message. */
  blankMessage?: string;
}

/** Returns a message, or undefined if `text` is valid. Long text is refused, never truncated. */
export function validateText(
  text: string,
  { maxLength, blankMessage }: TextLimits,
  t: TFunction
): string | undefined {
  const length = countCharacters(text.trim());
  if (length === 0) {
    return blankMessage;
  }
  return length > maxLength ? t('forms.tooLong', { length, limit: maxLength }) : undefined;
}

export function validateOptionalEmail(text: string, t: TFunction): string | undefined {
  return text.trim() === '' || EMAIL_PATTERN.test(text) ? undefined : t('forms.invalidEmail');
}

export function selectChangedValues<Values extends FieldValues>(
  form: UseFormReturn<Values>
): Partial<Values> {
  const defaultValues: FieldValues = form.formState.defaultValues ?? {};
  const entries = Object.entries(form.getValues()).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name])
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/** Shows each of the server's field errors beside its field. Rethrows any other `error`. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  t: TFunction
): void {
  const fieldCodes = error instanceof ApiError ? error.body.field_codes : undefined;
  const entries = Object.entries(fieldCodes ?? {}).filter(([name]) => name in form.getValues());
  if (entries.length === 0) {
    throw error;
  }
  entries.forEach(([name, [code]], index) => {
    const message = t(`forms.fieldErrors.${code}`, t('forms.fieldErrors.invalid'));
    form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 });
  });
}
