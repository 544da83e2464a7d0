import type { Location } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContactLinks } from '../customers/useContactLinks';
import { Text } from '../ui/Text';
import { CardHeader, MessageCard } from './MessageCard';
import { KIND_ICONS } from './messageKinds';

export function LocationCard({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation();
  const { openMap } = useContactLinks();
  const { latitude, longitude, name, address } = location;
  return (
    <MessageCard onPress={() => openMap(latitude, longitude)}>
      <CardHeader
        icon={KIND_ICONS.location}
        tone="success"
        title={name || t('messages.kinds.location')}
        detail={address || `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`}
      />
      <Text variant="detailStrong" color="accent" style={styles.action}>
        {t('messages.openMap')}
      </Text>
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.xs, textAlign: 'center' },
});
