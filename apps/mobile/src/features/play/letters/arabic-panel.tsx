import type { ReactNode } from 'react';
import { HeroPanel, spacing, Text } from '../../../ui';
import { useIsCompact } from '../common';
import type { Lesson } from './lessons';

/** `topCrop` removes the part of the font's room for stacked marks that the kind does not use. */
const SIZES: Record<Lesson['kind'], { scale: number; topCrop: number }> = {
  letters: { scale: 2.5, topCrop: 64 },
  marks: { scale: 2.1, topCrop: 16 },
  words: { scale: 1.8, topCrop: 8 },
};
const COMPACT_RATIO = 0.65;

interface ArabicPanelProps {
  kind: Lesson['kind'];
  arabic: string;
  caption?: string;
}

/** Shows a letter, syllable or word at a size that needs no font scaling. */
export function ArabicPanel({ kind, arabic, caption }: ArabicPanelProps): ReactNode {
  const sizeRatio = useIsCompact() ? COMPACT_RATIO : 1;
  const { scale, topCrop } = SIZES[kind];
  return (
    <HeroPanel style={{ gap: spacing.none, padding: spacing.md }}>
      <Text
        testID="lesson-arabic"
        language="ar"
        variant="display"
        scale={scale * sizeRatio}
        color="onHero"
        allowFontScaling={false}
        isCentered
        style={{ marginTop: -topCrop * sizeRatio }}
      >
        {arabic}
      </Text>
      {caption !== undefined && (
        <Text role="heading" variant="title" color="onHero" isCentered>
          {caption}
        </Text>
      )}
    </HeroPanel>
  );
}
