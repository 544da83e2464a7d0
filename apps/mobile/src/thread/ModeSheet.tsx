import type { Conversation } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { changeMode } from '../api/conversations';
import { useIsOffline } from '../session/sessionContext';
import { useRowMutation } from '../session/useRowMutation';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { type Mode, MODE_APPEARANCE } from '../ui/ModeBadge';
import { Sheet } from '../ui/Sheet';

interface ModeSheetProps {
  title: string;
  modes: Mode[];
  conversation: Conversation;
  onClose: () => void;
}

export function ModeSheet({ title, modes, conversation, onClose }: ModeSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const change = useRowMutation('conversations', changeMode, onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" style={styles.options}>
        {modes.map(mode => (
          <Card key={mode} isHighlighted={mode === conversation.mode}>
            <ListRow
              avatar={<IconCircle {...MODE_APPEARANCE[mode]} />}
              title={t(`common.modes.${mode}`)}
              subtitle={t(`thread.modeDescriptions.${mode}`)}
              isSelected={mode === conversation.mode}
              isDisabled={isOffline || change.isBusy}
              onPress={() => change.run(conversation.id, mode)}
            />
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
