import { fontSize, MIN_TOUCH_SIZE, radius, spacing } from '@baton/design';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { MAX_QUERY_LENGTH } from '../rules/searchQuery';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, useColors, useThemeName } from './theme';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  isBusy?: boolean;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface SearchButtonProps extends Pick<SearchFieldProps, 'label' | 'style'> {
  onPress: () => void;
}

export function SearchField({ label, isBusy, style, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const input = useRef<TextInput>(null);

  function clearText(): void {
    inputProps.onChangeText('');
    input.current?.focus();
  }

  return (
    <View style={[styles.field, style]}>
      {isBusy ? (
        <ActivityIndicator aria-label={t('search.searching')} color={colors.textSubtle} />
      ) : (
        <Icon name="magnify" size={20} color="textSubtle" />
      )}
      <TextInput
        ref={input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSubtle}
        keyboardAppearance={themeName}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable aria-label={t('search.clear')} onPress={clearText} style={styles.clear}>
          <Icon name="close-circle" size={18} color="textSubtle" />
        </Touchable>
      )}
    </View>
  );
}

/** Looks like an empty SearchField, and opens the screen that has one. */
export function SearchButton({ label, onPress, style }: SearchButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.field, style]}>
      <Icon name="magnify" size={20} color="textSubtle" />
      <Text color="textSubtle" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
  },
  input: {
    color: colors.text,
    flex: 1,
    fontSize: fontSize.body,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: spacing.sm,
  },
  label: { flex: 1, paddingHorizontal: spacing.sm },
  clear: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
}));
