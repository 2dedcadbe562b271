import type { ReactNode } from 'react';
import { Column, Row } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** Drawn at the end of the heading row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
