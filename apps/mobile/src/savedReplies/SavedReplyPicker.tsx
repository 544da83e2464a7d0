import type { Conversation, SavedReply } from '@baton/contracts';
import { MIN_TOUCH_SIZE, spacing } from '@baton/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import {
  fillPlaceholders,
  filterSavedReplies,
  parseShortcutQuery,
  replaceCommand,
} from '../rules/savedReplies';
import { useCustomerName, useSession } from '../session/sessionContext';
import type { PagedList } from '../session/usePagedList';
import { updateComposer } from '../state/composers';
import { Button } from '../ui/Button';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useSavedReplies } from './useSavedReplies';

// Leaves space for the header, the composer and the keyboard.
const MAX_WINDOW_HEIGHT_FRACTION = 0.2;

interface SavedReplyPickerProps {
  conversation: Conversation;
  text: string;
}

interface PickerStatusProps {
  list: PagedList<SavedReply>;
  query: string;
}

/** Offers saved replies while the composer's `text` ends in "/" and part of a shortcut. */
export function SavedReplyPicker({ conversation, text }: SavedReplyPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useSession();
  const { height } = useWindowDimensions();
  const customerName = useCustomerName(conversation);
  const list = useSavedReplies();
  const query = parseShortcutQuery(text);

  if (query === null) {
    return null;
  }

  function renderReply({ item }: { item: SavedReply }): ReactElement {
    const replyText = fillPlaceholders(item.body, customerName);
    return (
      <Touchable
        onPress={() =>
          updateComposer(store, conversation.id, { text: replaceCommand(text, replyText) })
        }
        style={styles.reply}
      >
        <Text variant="detailStrong" color="accent" numberOfLines={1}>
          /{item.shortcut}
        </Text>
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {replyText}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <SectionLabel label={t('savedReplies.title')} />
      <FlatList
        data={filterSavedReplies(list.rows, query)}
        renderItem={renderReply}
        keyboardShouldPersistTaps="always"
        ListEmptyComponent={<PickerStatus list={list} query={query} />}
        style={{ maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION }}
      />
    </View>
  );
}

function PickerStatus({ list, query }: PickerStatusProps): ReactNode {
  const { t } = useTranslation();

  function getStatusText(): string {
    if (list.rows.length > 0) {
      return t('savedReplies.noMatches', { query });
    }
    if (list.error) {
      return t(`common.${list.error}.message`);
    }
    return list.isLoaded ? t('savedReplies.empty') : t('common.loading');
  }

  return (
    <View>
      <Text role="status" variant="detail" color="textMuted">
        {getStatusText()}
      </Text>
      {list.error === 'loadFailed' && (
        <Button variant="link" label={t('common.retry')} onPress={list.retry} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  picker: { gap: spacing.xs, marginTop: -spacing.md, paddingHorizontal: spacing.xs },
  reply: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
}));
