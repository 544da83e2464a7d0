import type { TextInputProps } from 'react-native';

// Autofill is off because it would offer the member's own details for someone else's record.
const NO_SUGGESTIONS = { autoComplete: 'off', autoCorrect: false } as const;

export const CONTACT_INPUTS = {
  name: { ...NO_SUGGESTIONS, autoCapitalize: 'words' },
  phone: { ...NO_SUGGESTIONS, inputMode: 'tel' },
  email: { ...NO_SUGGESTIONS, inputMode: 'email', autoCapitalize: 'none' },
} as const satisfies Record<string, TextInputProps>;
