import type { DatePicker, DatePickerProps } from '@baton/mobile/src/native/datePicker';
import { Button } from '@baton/mobile/src/ui/Button';
import { Chip } from '@baton/mobile/src/ui/Chip';
import { ChipGrid } from '@baton/mobile/src/ui/FieldGroup';
import { Sheet } from '@baton/mobile/src/ui/Sheet';
import { TextField } from '@baton/mobile/src/ui/TextField';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';

const FORMAT = 'yyyy-MM-dd HH:mm';

export const fakeDatePicker: DatePicker = { Dialog: FakeDialog };

function FakeDialog({ title, initialValue, onClose }: DatePickerProps): ReactNode {
  const [text, setText] = useState(initialValue.toFormat(FORMAT));
  const value = DateTime.fromFormat(text.trim(), FORMAT);

  function shiftDate(days: number): void {
    setText((value.isValid ? value : initialValue).plus({ days }).toFormat(FORMAT));
  }

  return (
    <Sheet title={title} onClose={() => onClose(null)}>
      <TextField
        label="Date and time"
        value={text}
        error={value.isValid ? undefined : `Type it like ${initialValue.toFormat(FORMAT)}.`}
        onChangeText={setText}
      />
      <ChipGrid>
        <Chip label="Previous day" onPress={() => shiftDate(-1)} />
        <Chip label="Next day" onPress={() => shiftDate(1)} />
      </ChipGrid>
      <Button label="Done" isDisabled={!value.isValid} onPress={() => onClose(value)} />
    </Sheet>
  );
}
