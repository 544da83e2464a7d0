import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickResult } from '../native/camera';
import { useDevice } from '../native/device';
import { useStackNavigation } from '../routes/useStackNavigation';
import { useAction } from '../session/useAction';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';

interface AttachPhotoButtonProps {
  conversationId: string;
  isDisabled?: boolean;
}

export function AttachPhotoButton({
  conversationId,
  isDisabled = false,
}: AttachPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { camera, lifecycle } = useDevice();
  const navigation = useStackNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasPermission, setHasPermission] = useState(false);
  const openSettings = useAction(camera.openSettings);

  const openSheet = useAction(async () => {
    setHasPermission(await camera.requestPermission());
    setIsSheetOpen(true);
  });

  const pickPhoto = useAction(async (launchPicker: () => Promise<PickResult>) => {
    setIsSheetOpen(false);
    const result = await launchPicker();
    if (result.status === 'picked') {
      navigation.navigate('CropPhoto', { conversationId, image: result.image });
    } else if (result.status !== 'cancelled') {
      showToast(t(`photos.pickErrors.${result.status}`), { isError: true });
    }
  });

  // The member may return from the system's settings with a different permission.
  useEffect(() => {
    if (!isSheetOpen) {
      return;
    }
    return lifecycle.subscribe(state => {
      if (state === 'active') {
        void camera.hasPermission().then(setHasPermission);
      }
    });
  }, [camera, isSheetOpen, lifecycle]);

  return (
    <>
      <IconButton
        icon="camera-outline"
        variant="raised"
        label={t('photos.attach')}
        isDisabled={isDisabled || pickPhoto.isBusy}
        onPress={openSheet.run}
      />
      {isSheetOpen && (
        <Sheet
          title={t(hasPermission ? 'photos.add' : 'photos.denied.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          {hasPermission ? (
            <Button
              icon="camera-outline"
              label={t('photos.takePhoto')}
              onPress={() => pickPhoto.run(camera.takePhoto)}
            />
          ) : (
            <>
              <Text color="textMuted">{t('photos.denied.message')}</Text>
              <Button
                icon="cog-outline"
                label={t('photos.denied.openSettings')}
                onPress={openSettings.run}
              />
            </>
          )}
          <Button
            variant="secondary"
            icon="image-multiple-outline"
            label={t('photos.chooseFromGallery')}
            onPress={() => pickPhoto.run(camera.pickFromGallery)}
          />
        </Sheet>
      )}
    </>
  );
}
