import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '../i18n/languages';
import { useAccount, usePreference } from '../session/accountContext';
import { useAction } from '../session/useAction';
import { ChoiceRow } from '../ui/ChoiceRow';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const value = usePreference('language');
  const update = useAction(useAccount().preferences.updateValues);
  return (
    <ChoiceRow
      icon="translate"
      title={t('settings.language')}
      value={value}
      options={['system', ...LANGUAGES]}
      getLabel={option =>
        option === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[option]
      }
      onChange={language => update.run({ language })}
    />
  );
}
