import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlatformOSType } from 'react-native';

import { getLocale, i18n } from '../i18n/i18n';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useColors, useThemeName } from '../ui/theme';

export interface DatePickerProps {
  title: string;
  initialValue: DateTime;
  /** Called with the picked minute, or with null if the member cancels. */
  onClose: (value: DateTime | null) => void;
}

export interface DatePicker {
  /** Asks for a date and a time while it is mounted. */
  Dialog: ComponentType<DatePickerProps>;
}

export function createDatePicker(platform: PlatformOSType): DatePicker {
  return { Dialog: platform === 'android' ? AndroidDialog : IosDialog };
}

function IosDialog({ title, initialValue, onClose }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const themeName = useThemeName();
  const [value, setValue] = useState(() => initialValue.toJSDate());
  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      <DateTimePicker
        mode="datetime"
        display="inline"
        value={value}
        locale={getLocale()}
        accentColor={colors.accent}
        themeVariant={themeName}
        onValueChange={(_event, date) => setValue(date)}
      />
      <Button label={t('forms.done')} onPress={() => onClose(truncateToMinute(value))} />
    </Sheet>
  );
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidDialog({ initialValue, onClose }: DatePickerProps): ReactNode {
  const pickDateAndTime = useEffectEvent(async () => {
    const date = await openAndroidDialog('date', initialValue.toJSDate());
    const dateAndTime = date && (await openAndroidDialog('time', date));
    onClose(dateAndTime && truncateToMinute(dateAndTime));
  });
  useEffect(() => void pickDateAndTime(), []);
  return null;
}

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise(resolve =>
    DateTimePickerAndroid.open({
      mode,
      value,
      // The dialog takes no locale, so only its buttons follow the language chosen in Settings.
      positiveButton: { label: i18n.t('forms.done') },
      negativeButton: { label: i18n.t('common.cancel') },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    })
  );
}

function truncateToMinute(date: Date): DateTime {
  return DateTime.fromJSDate(date).startOf('minute');
}
