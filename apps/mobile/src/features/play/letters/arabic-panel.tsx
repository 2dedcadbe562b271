import type { ReactNode } from 'react';
import { ArabicLabel, HeroPanel, spacing, Text } from '../../../ui';
import { useIsCompact } from '../common';
import type { Lesson } from './lessons';

const SCALES: Record<Lesson['kind'], number> = { letters: 2.5, marks: 2.1, words: 1.8 };
const COMPACT_RATIO = 0.65;

interface ArabicPanelProps {
  kind: Lesson['kind'];
  arabic: string;
  caption?: string;
}

/** Shows a letter, syllable or word at a size that needs no font scaling. */
export function ArabicPanel({ kind, arabic, caption }: ArabicPanelProps): ReactNode {
  const sizeRatio = useIsCompact() ? COMPACT_RATIO : 1;
  return (
    <HeroPanel style={{ gap: spacing.none, paddingHorizontal: spacing.md }}>
      <ArabicLabel
        testID="lesson-arabic"
        variant="display"
        scale={SCALES[kind] * sizeRatio}
        color="onHero"
        allowFontScaling={false}
        isCentered
      >
        {arabic}
      </ArabicLabel>
      {caption !== undefined && (
        <Text role="heading" variant="title" color="onHero" isCentered>
          {caption}
        </Text>
      )}
    </HeroPanel>
  );
}
