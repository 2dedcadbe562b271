import type { ReactNode } from 'react';
import { Card, Column, Text } from '../../../ui';
import { LabelArtwork } from '../history';

interface LabelIntroductionProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function LabelIntroduction({ title, message, children }: LabelIntroductionProps): ReactNode {
  return (
    <>
      <Card isPadded={false}>
        <LabelArtwork />
      </Card>
      <Column gap="xs">
        {children}
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
    </>
  );
}
