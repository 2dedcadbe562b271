import type { ReactNode } from 'react';
import { Card, Row, spacing, Text } from '../../../../ui';
import { lookUpVerse } from '../open-reader';
import { usePositionLabels } from '../use-position-labels';
import { useShareableVerse } from '../verse-sheet/use-shareable-verse';

export function VerseCard({
  verseId,
  children,
}: {
  verseId: number;
  children: ReactNode;
}): ReactNode {
  const { getVerseLabel, getPageLabel } = usePositionLabels();
  return (
    <Card
      testID="verse-card"
      role="link"
      onPress={() => lookUpVerse(verseId)}
      style={{ gap: spacing.sm, marginBottom: spacing.sm }}
    >
      <Row gap="sm" justify="space-between" wraps style={{ rowGap: 0 }}>
        <Text variant="label" color="primary">
          {getVerseLabel(verseId)}
        </Text>
        <Text variant="micro" weight="regular" color="textMuted">
          {getPageLabel(verseId)}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

/** The first lines of a verse's translation. */
export function VersePreview({ verseId }: { verseId: number }): ReactNode {
  const verse = useShareableVerse(verseId).value;
  return (
    <Text language={verse?.language} numberOfLines={3}>
      {verse?.text}
    </Text>
  );
}
