import type { Message } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useStackNavigation } from '../routes/useStackNavigation';
import { useIsOffline } from '../session/sessionContext';
import { useAttachmentFile } from '../session/useAttachmentFile';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { getAspectRatio } from './geometry';
import { PhotoFrame } from './PhotoFrame';

export function MessagePhoto({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useStackNavigation();
  const { uri, hasFailed, retry } = useAttachmentFile(message);
  const failureText = t(useIsOffline() ? 'photos.download.offline' : 'photos.download.failed');
  const size = { width: message.attachment?.width ?? 1, height: message.attachment?.height ?? 1 };

  function handlePress(): void {
    if (uri) {
      navigation.navigate('PhotoViewer', { image: { uri, ...size }, messageId: message.id });
    } else {
      retry();
    }
  }

  if (message.media_state === 'failed') {
    return <Text color="textMuted">{t('photos.download.unavailable')}</Text>;
  }
  return (
    <PhotoFrame
      uri={uri}
      aspectRatio={getAspectRatio(size)}
      label={hasFailed ? failureText : t(uri ? 'photos.view' : 'photos.download.loading')}
      onPress={handlePress}
    >
      {hasFailed ? (
        <>
          <Icon name="image-off-outline" size={32} color="textSubtle" />
          <Text variant="detail" color="textMuted" style={styles.failureText}>
            {failureText}
          </Text>
        </>
      ) : (
        <ActivityIndicator color={colors.textSubtle} />
      )}
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  failureText: { paddingHorizontal: spacing.md, textAlign: 'center' },
});
