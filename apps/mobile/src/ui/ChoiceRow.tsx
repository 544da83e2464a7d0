import { type ReactNode, useState } from 'react';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ChoiceRowProps<Value> {
  title: string;
  icon?: IconName;
  value: Value;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A row that shows its current value, and opens a sheet to choose another. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  value,
  options,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        onPress={() => setIsOpen(true)}
        trailing={
          <>
            <Text color="textSubtle">{getLabel(value)}</Text>
            <Icon name="chevron-right" color="textSubtle" />
          </>
        }
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Card>
            {options.map(option => (
              <ListRow
                key={option}
                title={getLabel(option)}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
