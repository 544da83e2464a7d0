import type { Note } from '@baton/contracts';
import { MIN_TOUCH_SIZE, spacing } from '@baton/design';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteNote } from '../api/notes';
import { useNow } from '../native/useNow';
import { getFirstName } from '../rules/initials';
import { canDeleteNoteOrTask } from '../rules/permissions';
import { formatDay, formatTime } from '../rules/timeFormat';
import { useCurrentMember, useMemberName } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import { useRowDeletion } from '../session/useRowDeletion';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Bubble } from './Bubble';

interface NoteBubbleProps {
  note: Note;
  /** For a list that has no day separators. */
  showsDay?: boolean;
}

export const NoteBubble = memo(function NoteBubble({ note, showsDay }: NoteBubbleProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow('day');
  const name = getFirstName(useMemberName(note.author_id));
  const canDelete = canDeleteNoteOrTask(useCurrentMember(), note.author_id);
  const remove = useAction(useRowDeletion('notes', deleteNote));
  const time = formatTime(note.created_at);
  return (
    <Bubble
      side="internal"
      tone="warning"
      author={{ icon: 'lock-outline', label: t('notes.author', { name }) }}
      copyText={note.body}
    >
      <Text>{note.body}</Text>
      <Text variant="caption" color="textMuted" style={styles.time}>
        {showsDay ? `${formatDay(note.created_at, now, t)} · ${time}` : time}
      </Text>
      {canDelete && (
        <Touchable
          aria-label={t('notes.deletion.label')}
          onPress={() => remove.run(note.id)}
          style={styles.deleteButton}
        >
          <Icon name="trash-can-outline" size={17} />
        </Touchable>
      )}
    </Bubble>
  );
});

const styles = StyleSheet.create({
  time: { alignSelf: 'flex-end' },
  deleteButton: {
    alignItems: 'flex-end',
    height: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    position: 'absolute',
    right: 0,
    top: 0,
    width: MIN_TOUCH_SIZE,
  },
});
