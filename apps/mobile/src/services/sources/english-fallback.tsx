import type { VerseRange } from '@companion/scripture/source-ref';
import type { ReactNode } from 'react';
import { Text } from '../../ui';
import { ContentPlaceholder, useQuranEvidence } from '../content';

/** The English translation, for verses whose translation into the user's language is unavailable. */
export function EnglishFallback({
  range,
  scale,
}: {
  range: VerseRange;
  scale?: number;
}): ReactNode {
  const state = useQuranEvidence(range, 'en');
  if (state.status !== 'ready') return <ContentPlaceholder state={state} />;
  const { text, translator } = state.value;
  if (text === '') return null;
  return (
    <>
      <Text language="en" scale={scale}>
        {text}
      </Text>
      <Text variant="micro" weight="regular" color="textMuted" language="en">
        {translator}
      </Text>
    </>
  );
}
