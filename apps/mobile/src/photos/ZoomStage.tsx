import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PanZoom } from './usePanZoom';

interface ZoomStageProps {
  uri: string;
  panZoom: PanZoom;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Drawn above the image. */
  children?: ReactNode;
}

export function ZoomStage({ uri, panZoom, onLayout, children }: ZoomStageProps): ReactNode {
  const { t } = useTranslation();
  const { gesture, layout, transform } = panZoom;
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.stage}>
        <Animated.View style={[styles.content, transformStyle]}>
          <Image
            accessible
            aria-label={t('photos.photo')}
            source={{ uri }}
            // By default, Android decodes a local file at the view's size, which blurs when zoomed.
            resizeMethod="scale"
            resizeMode="contain"
            style={{ ...layout.content }}
          />
        </Animated.View>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', flex: 1, justifyContent: 'center', overflow: 'hidden' },
  content: { pointerEvents: 'none' },
});
