import { fontSize, MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { createStyles, useColors, useThemeName } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** An IconButton inside the field, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, trailing, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detailStrong" color="textMuted">
        {label}
      </Text>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance={themeName}
          placeholderTextColor={colors.textSubtle}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && styles.focused,
            !!error && styles.invalid,
            !!trailing && styles.inputWithTrailing,
            style,
          ]}
          {...props}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? <FieldError message={error} /> : null}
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
  inputWithTrailing: { paddingRight: MIN_TOUCH_SIZE + spacing.xs },
  trailing: {
    bottom: 0,
    justifyContent: 'center',
    position: 'absolute',
    right: spacing.xs,
    top: 0,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
