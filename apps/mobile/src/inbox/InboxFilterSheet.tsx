import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { MODES } from '../ui/ModeBadge';
import { SectionLabel } from '../ui/SectionLabel';
import { Sheet } from '../ui/Sheet';
import type { InboxQuery } from './inboxList';

interface InboxFilterSheetProps {
  query: InboxQuery;
  onChange: (query: InboxQuery) => void;
  onClose: () => void;
}

export function InboxFilterSheet({ query, onChange, onClose }: InboxFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('inbox.filterSheet.title')} onClose={onClose}>
      <View>
        <SectionLabel label={t('inbox.filterSheet.mode')} />
        <View role="radiogroup" aria-label={t('inbox.filterSheet.mode')} style={styles.chips}>
          {[undefined, ...MODES].map(mode => (
            <Chip
              key={mode ?? 'any'}
              label={mode ? t(`common.modes.${mode}`) : t('inbox.filterSheet.anyMode')}
              isSelected={mode === query.mode}
              onPress={() => onChange({ ...query, mode })}
            />
          ))}
        </View>
        <SectionLabel label={t('inbox.filterSheet.status')} />
        <View role="radiogroup" aria-label={t('inbox.filterSheet.status')} style={styles.chips}>
          {(['open', 'closed'] as const).map(status => (
            <Chip
              key={status}
              label={t(`inbox.statuses.${status}`)}
              isSelected={status === query.status}
              onPress={() => onChange({ ...query, status })}
            />
          ))}
        </View>
      </View>
      <Button label={t('inbox.filterSheet.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 6, flexDirection: 'row', flexWrap: 'wrap', marginTop: 4 },
});
