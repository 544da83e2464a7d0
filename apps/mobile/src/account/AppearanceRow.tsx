import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, usePreference } from '../session/accountContext';
import { useAction } from '../session/useAction';
import { ChoiceRow } from '../ui/ChoiceRow';

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const value = usePreference('appearance');
  const update = useAction(useAccount().preferences.updateValues);
  return (
    <ChoiceRow
      icon="theme-light-dark"
      title={t('settings.appearance')}
      value={value}
      options={['system', 'light', 'dark']}
      getLabel={appearance => t(`settings.appearances.${appearance}`)}
      onChange={appearance => update.run({ appearance })}
    />
  );
}
