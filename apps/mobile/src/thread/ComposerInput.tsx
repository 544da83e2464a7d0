import { fontSize, MIN_TOUCH_SIZE, spacing } from '@baton/design';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { countCharacters, MAX_MESSAGE_LENGTH } from '../rules/limits';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createStyles, useColors, useThemeName } from '../ui/theme';

interface ComposerInputProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  canSend: boolean;
  onSend: () => void;
  maxLength?: number;
  autoFocus?: boolean;
  /** Makes the field and its button unlike those of a reply. */
  isNote?: boolean;
  leading?: ReactNode;
  /** Shown inside the field, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A growing text field with a Send button. Text over `maxLength` is refused, never truncated. */
export function ComposerInput({
  label,
  text,
  onChangeText,
  canSend,
  onSend,
  maxLength = MAX_MESSAGE_LENGTH,
  autoFocus,
  isNote,
  leading,
  trailing,
  ref,
}: ComposerInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const length = countCharacters(text.trim());
  const isTooLong = length > maxLength;
  const textPadding = { paddingRight: trailing ? 0 : spacing.lg };

  return (
    <>
      {isTooLong && (
        <Text role="alert" variant="detail" color="danger">
          {t('thread.composer.tooLong', { length, limit: maxLength })}
        </Text>
      )}
      <View style={styles.row}>
        {leading}
        <View style={[styles.field, isNote && styles.noteField]}>
          <View style={styles.textArea}>
            {/* An invisible copy of the text sets the field's height, also after it is cleared. */}
            <Text aria-hidden style={[styles.text, textPadding, styles.sizer]}>
              {text || label}{' '}
            </Text>
            <TextInput
              ref={ref}
              multiline
              aria-label={label}
              placeholder={label}
              placeholderTextColor={colors.textSubtle}
              keyboardAppearance={themeName}
              autoFocus={autoFocus}
              value={text}
              onChangeText={onChangeText}
              style={[styles.text, textPadding, StyleSheet.absoluteFill]}
            />
          </View>
          {trailing}
        </View>
        <IconButton
          variant="primary"
          icon={isNote ? 'check' : 'send'}
          label={t(isNote ? 'notes.save' : 'thread.composer.send')}
          isDisabled={!canSend || isTooLong}
          onPress={onSend}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.sm },
  field: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: MIN_TOUCH_SIZE / 2,
    flex: 1,
    flexDirection: 'row',
  },
  textArea: { flex: 1, maxHeight: 150, minHeight: MIN_TOUCH_SIZE, overflow: 'hidden' },
  text: {
    color: colors.text,
    fontSize: fontSize.body,
    lineHeight: 20,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  noteField: { backgroundColor: colors.warningFill },
  sizer: { opacity: 0 },
}));
