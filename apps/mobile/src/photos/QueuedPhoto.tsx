import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnsentPhoto } from '../state/store';
import { getAspectRatio } from './geometry';
import { PhotoFrame } from './PhotoFrame';
import { UploadProgress } from './UploadProgress';
import { useUnsentImage } from './useUnsentImage';
import { useUploadState } from './useUploadState';

export function QueuedPhoto({ photo }: { photo: UnsentPhoto }): ReactNode {
  const { t } = useTranslation();
  const { uri, openViewer } = useUnsentImage(photo);
  const upload = useUploadState(photo);
  return (
    <>
      <PhotoFrame
        uri={uri}
        aspectRatio={getAspectRatio(photo)}
        label={t('photos.view')}
        onPress={openViewer}
      />
      {upload?.status === 'uploading' && <UploadProgress fraction={upload.fraction} />}
    </>
  );
}
