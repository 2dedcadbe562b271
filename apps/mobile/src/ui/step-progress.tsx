import type { ReactNode } from 'react';
import { ProgressBar } from './progress-bar';
import { Column, Row } from './stack';
import { Text } from './text';
import { spacing } from './theme/tokens';

/** The position in a sequence, for the top of a screen with the `bare` layout. */
export function StepProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <Row style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
      <Column fills>
        <ProgressBar label={label} fraction={fraction} />
      </Column>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}
