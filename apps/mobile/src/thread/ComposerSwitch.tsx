import type { Conversation } from '@baton/contracts';
import { MIN_TOUCH_SIZE, spacing } from '@baton/design';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../session/sessionContext';
import { buildNoteKey, selectComposer } from '../state/composers';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { NoteComposer } from './NoteComposer';

const TAB_NAMES = ['reply', 'note'] as const;
const SELECTED_COLORS = { reply: 'accent', note: 'warning' } as const;

interface ComposerSwitchProps {
  conversation: Conversation;
  /** Shown beside the tabs while Reply is selected. */
  trailing?: ReactNode;
  /** The reply composer. */
  children: ReactNode;
}

export function ComposerSwitch({
  conversation,
  trailing,
  children,
}: ComposerSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const colors = useColors();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>(() =>
    selectComposer(store.getState(), buildNoteKey(conversation.id)).text ? 'note' : 'reply'
  );
  const isNote = tabName === 'note';

  return (
    <>
      <View style={styles.header}>
        <View role="tablist" style={styles.tabs}>
          {TAB_NAMES.map(name => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === tabName}
              onPress={() => setTabName(name)}
              style={styles.tab}
            >
              <Text
                variant="detailStrong"
                color={name === tabName ? SELECTED_COLORS[name] : 'textSubtle'}
              >
                {t(`notes.tabs.${name}`)}
              </Text>
              {name === tabName && (
                <View
                  style={[styles.indicator, { backgroundColor: colors[SELECTED_COLORS[name]] }]}
                />
              )}
            </Touchable>
          ))}
        </View>
        {isNote ? (
          <Text variant="detail" color="warning" style={styles.hint}>
            {t('notes.hint')}
          </Text>
        ) : (
          trailing
        )}
      </View>
      {isNote ? <NoteComposer conversation={conversation} /> : children}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
    marginTop: -spacing.md,
  },
  tabs: { flexDirection: 'row' },
  tab: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  indicator: { borderRadius: 1, height: 2, marginBottom: -4, marginTop: 2 },
  hint: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
