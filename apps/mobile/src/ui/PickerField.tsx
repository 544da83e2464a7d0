import type { ReactNode } from 'react';

import { Card } from './Card';
import { FieldGroup } from './FieldGroup';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  valueText: string;
  /** Draws `valueText` as a placeholder. */
  isEmpty?: boolean;
  error?: string;
  onPress: () => void;
  children?: ReactNode;
}

/** A form field that shows its value, and opens a picker. */
export function PickerField({
  label,
  icon,
  valueText,
  isEmpty,
  error,
  onPress,
  children,
}: PickerFieldProps): ReactNode {
  return (
    <FieldGroup label={label} error={error}>
      <Card>
        <ListRow
          icon={icon}
          title={valueText}
          color={isEmpty ? 'textSubtle' : undefined}
          trailing={<Icon name="chevron-down" color="textSubtle" />}
          onPress={onPress}
        />
      </Card>
      {children}
    </FieldGroup>
  );
}
