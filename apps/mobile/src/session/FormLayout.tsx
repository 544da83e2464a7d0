import { spacing } from '@baton/design';
import { CommonActions, type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStackNavigation } from '../routes/useStackNavigation';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { useDiscardConfirmation } from '../ui/confirmation';
import { IconButton } from '../ui/IconButton';
import { ScrollContent } from '../ui/ScrollContent';
import { StackHeader } from '../ui/StackHeader';
import { selectChangedValues, showFieldErrors } from './formFields';
import { OfflineBanner } from './OfflineBanner';
import { useAction } from './useAction';

interface FormLayoutProps<Values extends FieldValues> {
  title: string;
  saveLabel?: string;
  form: UseFormReturn<Values>;
  /**
   * An edit sends only `changes`, so that it keeps a colleague's changes to other fields. The
   * screen then closes, by the returned action if there is one.
   */
  onSave: (values: Values, changes: Partial<Values>) => Promise<NavigationAction | void>;
  /** If `run` resolves to true, the screen closes, by `closeAction` if there is one. */
  deletion?: { label: string; run: () => Promise<boolean>; closeAction?: NavigationAction };
  children: ReactNode;
}

/** A form screen's header, content and Save button. Leaving with unsaved edits asks first. */
export function FormLayout<Values extends FieldValues>({
  title,
  saveLabel,
  form,
  onSave,
  deletion,
  children,
}: FormLayoutProps<Values>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async values => {
      try {
        closeScreen((await onSave(values, selectChangedValues(form))) ?? CommonActions.goBack());
      } catch (error) {
        showFieldErrors(form, error, t);
      }
    })
  );
  const remove = useAction(async () => {
    if (await deletion?.run()) {
      closeScreen(deletion?.closeAction ?? CommonActions.goBack());
    }
  });

  return (
    <>
      <StackHeader
        title={title}
        trailing={
          deletion && (
            <IconButton icon="trash-can-outline" label={deletion.label} onPress={remove.run} />
          )
        }
      />
      <OfflineBanner detail={t('forms.offline')} />
      <ScrollContent style={styles.content}>{children}</ScrollContent>
      {/* The open keyboard covers the bottom inset, which BottomBar includes. */}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar>
          <Button label={saveLabel ?? t('common.save')} isBusy={save.isBusy} onPress={save.run} />
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}

/** Asks before the screen closes while `isDirty`. The returned function closes it without asking. */
function useDiscardGuard(isDirty: boolean): (action: NavigationAction) => void {
  const navigation = useStackNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isFinished = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    if (isFinished.current || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }
  usePreventRemove(isDirty, ({ data }) => void confirmRemoval(data.action));

  return action => {
    isFinished.current = true;
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  };
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
