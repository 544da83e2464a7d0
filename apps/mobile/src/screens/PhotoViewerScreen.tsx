import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaCaption } from '../messages/MediaCaption';
import { MediaHeader } from '../messages/MediaHeader';
import { MediaNotFound } from '../messages/MediaNotFound';
import { DarkScreen } from '../photos/DarkScreen';
import { computeContainSize, getAspectRatio } from '../photos/geometry';
import { usePanZoom } from '../photos/usePanZoom';
import { useStageSize } from '../photos/useStageSize';
import { ZoomButtons } from '../photos/ZoomButtons';
import { ZoomStage } from '../photos/ZoomStage';
import type { ScreenProps } from '../routes/routes';
import { useStoredRow } from '../session/sessionContext';
import { BottomBar } from '../ui/BottomBar';
import { StackHeader } from '../ui/StackHeader';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { image, messageId = null } = route.params;
  const { t } = useTranslation();
  const message = useStoredRow('messages', messageId);
  const conversation = useStoredRow('conversations', message?.conversation_id ?? null);
  const [stage, handleStageLayout] = useStageSize();
  const content = computeContainSize(getAspectRatio(image), stage);
  const panZoom = usePanZoom({ content, viewport: stage }, stage);

  if (messageId && !(conversation && message?.attachment)) {
    return <MediaNotFound />;
  }
  const zoomButtons = <ZoomButtons onZoom={panZoom.multiplyScale} />;
  return (
    <DarkScreen>
      {conversation && message ? (
        <MediaHeader conversation={conversation} message={message} trailing={zoomButtons} />
      ) : (
        <StackHeader title={t('photos.photo')} trailing={zoomButtons} />
      )}
      <ZoomStage uri={image.uri} panZoom={panZoom} onLayout={handleStageLayout} />
      {message?.body ? (
        <BottomBar>
          <MediaCaption message={message} />
        </BottomBar>
      ) : null}
    </DarkScreen>
  );
}
