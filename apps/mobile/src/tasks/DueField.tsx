import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../native/device';
import { listQuickDueTimes } from '../rules/taskSchedule';
import { Chip } from '../ui/Chip';
import { ChipGrid } from '../ui/FieldGroup';
import { PickerField } from '../ui/PickerField';

interface DueFieldProps {
  dueAt: string | null;
  error?: string;
  onChange: (dueAt: string | null) => void;
}

export function DueField({ dueAt, error, onChange }: DueFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clock, datePicker } = useDevice();
  // Fixed while the form is open, so that a chosen chip stays selected.
  const [openedAt] = useState(clock.getNow);
  const [isPicking, setIsPicking] = useState(false);
  const dueTime = dueAt === null ? null : DateTime.fromISO(dueAt);

  function closePicker(pickedTime: DateTime | null): void {
    setIsPicking(false);
    if (pickedTime) {
      onChange(pickedTime.toISO());
    }
  }

  return (
    <PickerField
      label={t('tasks.fields.due')}
      icon="calendar-clock-outline"
      valueText={dueTime?.toLocaleString(DateTime.DATETIME_MED_WITH_WEEKDAY) ?? t('tasks.pickTime')}
      isEmpty={dueTime === null}
      error={error}
      onPress={() => setIsPicking(true)}
    >
      <ChipGrid>
        {listQuickDueTimes(openedAt).map(choice => (
          <Chip
            key={choice.name}
            label={t(`tasks.quickTimes.${choice.name}`)}
            isSelected={choice.dueAt === dueAt}
            onPress={() => onChange(choice.dueAt)}
          />
        ))}
      </ChipGrid>
      {isPicking && (
        <datePicker.Dialog
          title={t('tasks.fields.due')}
          initialValue={dueTime ?? openedAt.plus({ hours: 1 }).startOf('hour')}
          onClose={closePicker}
        />
      )}
    </PickerField>
  );
}
