import type { ReactNode } from 'react';
import { Row, Text } from '../../ui';

export function AmountRow({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <Row accessible gap="sm" justify="space-between" wraps style={{ rowGap: 0 }}>
      <Text variant="label">{label}</Text>
      <Text variant="label" weight="bold">
        {amount}
      </Text>
    </Row>
  );
}
