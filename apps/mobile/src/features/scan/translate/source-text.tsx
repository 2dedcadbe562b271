import type { ReactNode } from 'react';
import { detectScriptLanguage } from '../../../i18n/languages';
import { Text } from '../../../ui';

/** Letters of Urdu that Arabic does not have. */
const URDU_LETTER_PATTERN = /[ٹڈڑںےپچگ]/;

/** The transcription of a segment, in the typeface of its script. */
export function SourceText({ text }: { text: string }): ReactNode {
  const language = detectScriptLanguage(text, URDU_LETTER_PATTERN.test(text) ? 'ur' : 'ar');
  return (
    <Text language={language} selectable>
      {text}
    </Text>
  );
}
