import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';
import type { IconName } from './Icon';
import type { Tone } from './theme';

export type Mode = Conversation['mode'];

export const MODES: Mode[] = ['training', 'automation', 'human'];

export const MODE_APPEARANCE: Record<Mode, { icon: IconName; tone: Tone }> = {
  training: { icon: 'school-outline', tone: 'warning' },
  automation: { icon: 'lightning-bolt', tone: 'ai' },
  human: { icon: 'account', tone: 'success' },
};

export function ModeBadge({ mode }: { mode: Mode }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.modes.${mode}`)} {...MODE_APPEARANCE[mode]} />;
}
