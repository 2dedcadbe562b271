import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { TextLanguage } from '../i18n/languages';
import { Icon } from './icon';
import { ListGroup, ListRow } from './list-row';

interface OptionListProps<Value> {
  options: readonly {
    value: Value;
    label: string;
    description?: string;
    language?: TextLanguage;
  }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  return (
    <ListGroup>
      {options.map(({ value, label, description, language }) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={value}
            role="radio"
            aria-checked={isSelected}
            title={label}
            titleLanguage={language}
            subtitle={description}
            onPress={() => onSelect(value)}
            trailing={
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'textMuted'}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
