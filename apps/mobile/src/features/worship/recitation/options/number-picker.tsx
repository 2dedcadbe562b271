import type { ReactNode } from 'react';
import { Chip, Column, Row, Text } from '../../../../ui';

interface NumberPickerProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function NumberPicker<Value extends number>({
  title,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: NumberPickerProps<Value>): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label">{title}</Text>
      <Row role="radiogroup" aria-label={title} gap="sm" wraps>
        {values.map((value) => (
          <Chip
            key={value}
            label={formatValue(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </Column>
  );
}
