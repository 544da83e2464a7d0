import { fontSize, radius, spacing } from '@baton/design';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from './Text';
import { createStyles, useColors, useThemeName } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detailStrong" color="textMuted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={themeName}
        placeholderTextColor={colors.textSubtle}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid, style]}
        {...props}
      />
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: 6 },
  input: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1.5,
    color: colors.text,
    fontSize: fontSize.body,
    minHeight: 50,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
