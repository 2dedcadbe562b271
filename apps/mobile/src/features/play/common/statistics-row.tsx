import type { ReactNode } from 'react';
import { Column, Row, Text } from '../../../ui';

export interface Statistic {
  label: string;
  value: string;
}

export function StatisticsRow({ statistics }: { statistics: Statistic[] }): ReactNode {
  return (
    <Row>
      {statistics.map(({ label, value }) => (
        <Column key={label} accessible gap="none" fills>
          <Text variant="heading" isCentered>
            {value}
          </Text>
          <Text variant="micro" color="textMuted" isCentered>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
