import type { ContactCard } from '@baton/contracts';
import { MIN_TOUCH_SIZE, spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContactLinks } from '../customers/useContactLinks';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CardHeader, MessageCard } from './MessageCard';
import { KIND_ICONS } from './messageKinds';

interface AddressRowProps {
  icon: IconName;
  address: string;
  onPress: (address: string) => void;
}

export function ContactCards({ contacts }: { contacts: ContactCard[] }): ReactNode {
  const { t } = useTranslation();
  const { callPhone, composeEmail } = useContactLinks();
  return contacts.map(({ name, company, phones, emails }, cardIndex) => (
    <MessageCard key={cardIndex}>
      <CardHeader
        icon={KIND_ICONS.contacts}
        title={name || t('messages.kinds.contacts')}
        detail={company}
      />
      {phones.map((phone, index) => (
        <AddressRow key={index} icon="phone-outline" address={phone} onPress={callPhone} />
      ))}
      {emails.map((email, index) => (
        <AddressRow key={index} icon="email-outline" address={email} onPress={composeEmail} />
      ))}
    </MessageCard>
  ));
}

function AddressRow({ icon, address, onPress }: AddressRowProps): ReactNode {
  return (
    <Touchable role="link" onPress={() => onPress(address)} style={styles.row}>
      <Icon name={icon} size={18} color="accent" />
      <Text color="accent" numberOfLines={2} style={styles.address}>
        {address}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  address: { flexShrink: 1 },
});
