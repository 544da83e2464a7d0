import { duration, radius, spacing } from '@baton/design';
import { type ReactNode, useEffect, useId, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  type Text as NativeText,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scheduleFocus } from './accessibilityFocus';
import { SheetContext } from './SheetHost';
import { Text } from './Text';
import { createStyles } from './theme';
import { useBackHandler } from './useBackHandler';
import { useDragToClose } from './useDragToClose';
import { useRequiredContext } from './useRequiredContext';

const MAX_HEIGHT = '88%';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** For content whose height changes, such as search results. */
  isFullHeight?: boolean;
  /** Rendered by SheetHost, so it reads the session's contexts but not a screen's. */
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  const id = useId();
  const setPanel = useRequiredContext(SheetContext, 'SheetContext');
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => setPanel(id, <SheetPanel {...props} />), [id, props, setPanel]);
  useEffect(() => () => setPanel(id, null), [id, setPanel]);
  return null;
}

function SheetPanel({ title, onClose, isFullHeight, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const drag = useDragToClose(onClose);
  useBackHandler(onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View entering={FadeIn.duration(duration.normal)} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.scrim}
        />
      </Animated.View>
      {/* The entering animation and the drag each set a transform, so each needs its own view. */}
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={SlideInDown.duration(duration.normal)}
        style={isFullHeight ? styles.fullHeight : styles.contentHeight}
      >
        <Animated.View style={[styles.panel, drag.style]}>
          <GestureDetector gesture={drag.gesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <SheetTitle title={title} />
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Takes the screen reader's focus, once the panel has slid onto the screen. */
function SheetTitle({ title }: { title: string }): ReactNode {
  const ref = useRef<NativeText>(null);
  useEffect(() => scheduleFocus(ref), [title]);
  return (
    <Text ref={ref} accessible role="heading" variant="heading">
      {title}
    </Text>
  );
}

const useStyles = createStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  contentHeight: { maxHeight: MAX_HEIGHT },
  fullHeight: { height: MAX_HEIGHT },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexGrow: 1,
    flexShrink: 1,
  },
  header: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.border,
    borderRadius: radius.pill,
    height: 5,
    marginBottom: spacing.md,
    marginTop: spacing.sm,
    width: 38,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
}));
