import { containsUrduLetter } from '@companion/text/urdu-letters';
import type { ReactNode } from 'react';
import { detectScriptLanguage } from '../../../i18n/languages';
import { Text } from '../../../ui';

/** A scanned or pasted text, in the typeface of its script. */
export function SourceText({ text }: { text: string }): ReactNode {
  const arabicScriptLanguage = containsUrduLetter(text) ? 'ur' : 'ar';
  // Right to left, the groups of a phone number would be reversed.
  const hasArabicScript = /\p{Script=Arabic}/u.test(text);
  const language = detectScriptLanguage(text, hasArabicScript ? arabicScriptLanguage : 'en');
  return (
    <Text language={language} selectable>
      {text}
    </Text>
  );
}
