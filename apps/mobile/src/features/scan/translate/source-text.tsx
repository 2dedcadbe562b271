import { containsUrduLetter } from '@companion/text/urdu-letters';
import type { ReactNode } from 'react';
import { detectScriptLanguage } from '../../../i18n/languages';
import { Text } from '../../../ui';

/** The transcription of a segment, in the typeface of its script. */
export function SourceText({ text }: { text: string }): ReactNode {
  const language = detectScriptLanguage(text, containsUrduLetter(text) ? 'ur' : 'ar');
  return (
    <Text language={language} selectable>
      {text}
    </Text>
  );
}
