import { spacing } from '@baton/design';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../native/device';
import { addPhotoToComposer } from '../photos/addPhotoToComposer';
import { CropFrame } from '../photos/CropFrame';
import { DarkScreen } from '../photos/DarkScreen';
import {
  computeContainSize,
  computeCoverSize,
  computeCropRegion,
  getAspectRatio,
} from '../photos/geometry';
import { usePanZoom } from '../photos/usePanZoom';
import { useStageSize } from '../photos/useStageSize';
import { ZoomButtons } from '../photos/ZoomButtons';
import { ZoomStage } from '../photos/ZoomStage';
import type { ScreenProps } from '../routes/routes';
import { useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { StackHeader } from '../ui/StackHeader';

const ASPECT_OPTIONS = [
  { name: 'original', ratio: null },
  { name: 'square', ratio: 1 },
  { name: 'landscape', ratio: 4 / 3 },
  { name: 'portrait', ratio: 3 / 4 },
  { name: 'wide', ratio: 16 / 9 },
] as const;

export function CropPhotoScreen({ route, navigation }: ScreenProps<'CropPhoto'>): ReactNode {
  const { conversationId, image } = route.params;
  const { t } = useTranslation();
  const device = useDevice();
  const session = useSession();
  const [selectedRatio, setSelectedRatio] = useState<number | null>(null);
  const [stage, handleStageLayout] = useStageSize();

  const viewport = computeContainSize(selectedRatio ?? getAspectRatio(image), {
    width: stage.width - spacing.xxl,
    height: stage.height - spacing.xxl,
  });
  const layout = { viewport, content: computeCoverSize(getAspectRatio(image), viewport) };
  const panZoom = usePanZoom(layout, stage);

  const confirmCrop = useAction(async () => {
    const region = computeCropRegion(image, layout, panZoom.transform.get());
    await addPhotoToComposer(device, session, { conversationId, sourceUri: image.uri, region });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  useEffect(
    () => () => void Promise.allSettled([device.camera.deletePickedImage(image.uri)]),
    [device, image.uri]
  );

  function selectRatio(ratio: number | null): void {
    setSelectedRatio(ratio);
    panZoom.resetTransform();
  }

  return (
    <DarkScreen>
      <StackHeader
        title={t('photos.crop.title')}
        trailing={<ZoomButtons onZoom={panZoom.multiplyScale} />}
      />
      <ZoomStage uri={image.uri} panZoom={panZoom} onLayout={handleStageLayout}>
        <CropFrame size={viewport} />
      </ZoomStage>
      <BottomBar>
        <View role="radiogroup" aria-label={t('photos.crop.shape')} style={styles.aspects}>
          {ASPECT_OPTIONS.map(({ name, ratio }) => (
            <Chip
              key={name}
              label={t(`photos.crop.aspects.${name}`)}
              isSelected={ratio === selectedRatio}
              onPress={() => selectRatio(ratio)}
            />
          ))}
        </View>
        <Button
          label={t('photos.crop.confirm')}
          icon="check"
          isBusy={confirmCrop.isBusy}
          onPress={confirmCrop.run}
        />
      </BottomBar>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  aspects: {
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
