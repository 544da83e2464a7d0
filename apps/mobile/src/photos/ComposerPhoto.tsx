import { radius, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { UnsentPhoto } from '../state/store';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { UploadProgress } from './UploadProgress';
import { useUnsentImage } from './useUnsentImage';
import { useUploadState } from './useUploadState';

interface ComposerPhotoProps {
  photo: UnsentPhoto;
  onRemove: () => void;
}

export function ComposerPhoto({ photo, onRemove }: ComposerPhotoProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, openViewer } = useUnsentImage(photo);
  const upload = useUploadState(photo);
  return (
    <View style={styles.card}>
      <Touchable aria-label={t('photos.view')} onPress={openViewer}>
        <Image source={{ uri }} style={styles.thumbnail} />
      </Touchable>
      <View style={styles.details}>
        <Text variant="bodyStrong">{t('photos.photo')}</Text>
        {upload?.status === 'uploading' ? (
          <UploadProgress fraction={upload.fraction} />
        ) : (
          <Text variant="detail" color="textMuted">
            {t(`photos.upload.${upload?.status === 'uploaded' ? 'uploaded' : 'postponed'}`)}
          </Text>
        )}
      </View>
      <IconButton icon="close" variant="raised" label={t('photos.remove')} onPress={onRemove} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
  },
  thumbnail: { borderRadius: radius.card - spacing.xs, height: 56, width: 56 },
  details: { flex: 1 },
}));
