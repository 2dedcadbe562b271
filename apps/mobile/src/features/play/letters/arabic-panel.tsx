import type { ReactNode } from 'react';
import { HeroPanel, spacing, Text } from '../../../ui';
import { useIsCompact } from '../common';

/** Shows a letter, syllable or word at a size that needs no font scaling. */
export function ArabicPanel({ arabic, caption }: { arabic: string; caption?: string }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <HeroPanel style={{ gap: spacing.none, padding: spacing.md }}>
      <Text
        testID="lesson-arabic"
        language="ar"
        variant="display"
        scale={isCompact ? 1.1 : 1.7}
        color="onHero"
        allowFontScaling={false}
        isCentered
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
