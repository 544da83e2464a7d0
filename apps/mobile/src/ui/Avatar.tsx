import type { Conversation } from '@baton/contracts';
import { radius } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInitials } from '../rules/initials';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, getToneColors, type Tone, useColors } from './theme';

const TONES: Tone[] = ['accent', 'ai', 'warning', 'success', 'danger'];

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a tone that is derived from `name`. */
  tone?: Tone;
  channel?: Conversation['channel_kind'];
}

export function Avatar({
  name,
  size = 48,
  tone = selectTone(name),
  channel,
}: AvatarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fill, text } = getToneColors(tone);
  const backgroundColor = useColors()[fill];
  const initials = getInitials(name);
  const textStyle = { fontSize: Math.max(9, size / 3), lineHeight: size };
  return (
    <View style={[styles.circle, { backgroundColor, height: size, width: size }]}>
      {initials ? (
        <Text aria-hidden allowFontScaling={false} variant="heading" color={text} style={textStyle}>
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size / 2} color={text} />
      )}
      {channel && (
        <View style={[styles.circle, styles.channel, styles[channel]]}>
          <Icon
            name={channel}
            size={13}
            color="onChannel"
            label={t(`common.channels.${channel}`)}
          />
        </View>
      )}
    </View>
  );
}

function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'accent';
}

const useStyles = createStyles(colors => ({
  circle: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center' },
  channel: {
    borderColor: colors.background,
    borderWidth: 2,
    bottom: -4,
    height: 22,
    position: 'absolute',
    right: -5,
    width: 22,
  },
  whatsapp: { backgroundColor: colors.whatsapp },
  web: { backgroundColor: colors.webchat },
}));
