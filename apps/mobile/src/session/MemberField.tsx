import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { PickerField } from '../ui/PickerField';
import { Sheet } from '../ui/Sheet';
import { useMemberName } from './sessionContext';
import { useActiveMembers } from './useActiveMembers';

interface MemberFieldProps<Values extends FieldValues> {
  label: string;
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A form field that holds the id of an active member. */
export function MemberField<Values extends FieldValues>({
  label,
  control,
  name,
}: MemberFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const members = useActiveMembers();
  const { field, fieldState } = useController({ control, name });
  const memberName = useMemberName(field.value);
  const [isOpen, setIsOpen] = useState(false);

  function selectMember(id: string): void {
    setIsOpen(false);
    field.onChange(id);
  }

  return (
    <PickerField
      label={label}
      icon="badge-account-outline"
      valueText={memberName}
      error={fieldState.error?.message}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Card>
            {members.map(member => (
              <ListRow
                key={member.id}
                avatar={<Avatar name={member.display_name} size={36} />}
                title={member.display_name}
                subtitle={t(`common.roles.${member.role}`)}
                isSelected={member.id === field.value}
                onPress={() => selectMember(member.id)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </PickerField>
  );
}
