import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../routes/useStackNavigation';
import { OfflineBanner } from '../session/OfflineBanner';
import { TabHeader } from '../session/TabHeader';
import { GroupedTaskList } from '../tasks/GroupedTaskList';
import { FloatingButton } from '../ui/FloatingButton';
import { Screen } from '../ui/Screen';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen>
      <TabHeader title={t('tasks.title')} />
      <OfflineBanner detail={t('forms.offline')} />
      <GroupedTaskList />
      <FloatingButton
        label={t('tasks.new')}
        onPress={() => navigation.navigate('TaskEditor', {})}
      />
    </Screen>
  );
}
