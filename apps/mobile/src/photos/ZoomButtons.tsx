import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

const ZOOM_STEP = 1.5;

/** Zoom for one hand, and for members who cannot pinch. */
export function ZoomButtons({ onZoom }: { onZoom: (factor: number) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="magnify-minus-outline"
        label={t('photos.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label={t('photos.zoomIn')}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </>
  );
}
