import type { ComponentProps, ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { Text } from '../../../ui';

/** Text from a pack, in the typeface and direction of its own script. */
export function LabelText({
  text,
  ...textProps
}: { text: string } & ComponentProps<typeof Text>): ReactNode {
  const language = detectScriptLanguage(text, useLanguage());
  return (
    <Text {...textProps} language={language}>
      {text}
    </Text>
  );
}
