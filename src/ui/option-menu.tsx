import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { TextButton } from './text-button';

export interface MenuOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface OptionMenuProps<Value> {
  title: string;
  options: readonly MenuOption<Value>[];
  value: Value;
  onValueChange: (value: Value) => void;
}

/** A button that names the selected option, and opens a sheet with all of them. */
export function OptionMenu<Value>({ title, options, value, onValueChange }: OptionMenuProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? title;

  function selectOption(option: MenuOption<Value>): void {
    setIsOpen(false);
    onValueChange(option.value);
  }

  return (
    <>
      <TextButton
        label={selectedLabel}
        aria-label={`${title}: ${selectedLabel}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <ListRow
                key={option.label}
                isFlush
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                leading={option.leading}
                trailing={option.value === value ? <Icon icon={Check} color="accent" /> : null}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
