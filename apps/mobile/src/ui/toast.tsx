import { duration, radius, spacing } from '@baton/design';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';

const VISIBILITY_MS = 5000;
// Clears the tab bar and the composer.
const BOTTOM_OFFSET = 88;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const TOAST_CONFIG = {
  notice: (params: ToastConfigParams<ToastOptions>) =>
    params.isVisible && <ToastCard {...params} />,
};

const extraOffsetStore = createStore(() => 0);

/** Raises toasts by `offset` points while the calling screen has focus. */
export function useToastOffset(offset: number): void {
  useFocusEffect(
    useCallback(() => {
      // A sum, because the next screen can gain focus before the previous one loses it.
      extraOffsetStore.setState(total => total + offset);
      return () => extraOffsetStore.setState(total => total - offset);
    }, [offset])
  );
}

export function showToast(text: string, options: ToastOptions = {}): void {
  Toast.show({ type: 'notice', text1: text, props: options });
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost(): ReactNode {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const slideDuration = useReducedMotion() ? 0 : duration.normal;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={{ type: 'timing', duration: slideDuration }}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

function ToastCard({
  text1,
  hide,
  props: { isError, action },
}: ToastConfigParams<ToastOptions>): ReactNode {
  const styles = useStyles();
  // The library reads `bottomOffset` only in `show`, and a toast can outlast its screen.
  const marginBottom = useStore(extraOffsetStore);

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View style={[styles.card, { marginBottom }]}>
      <View style={styles.message}>
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color={isError ? 'danger' : 'success'}
        />
        <Text style={styles.text}>{text1}</Text>
      </View>
      {action && <Button variant="link" label={action.label} onPress={runAction} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.textSubtle,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    width: '92%',
  },
  message: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    // An action that would leave the message less than this wraps below it.
    minWidth: '62%',
  },
  text: { flex: 1, paddingVertical: spacing.md },
}));
