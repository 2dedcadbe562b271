import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { Text } from '../../../ui';

/** An unnamed mosque takes a default name in the interface language. */
export function useDisplayName(name: string): string {
  const { t } = useTranslation('play/mosque-builder');
  return name || t('name.default');
}

type MosqueNameProps = { name: string } & ComponentProps<typeof Text>;

/** Draws `name` in the typeface of its own script. */
export function MosqueName({ name, ...textProps }: MosqueNameProps): ReactNode {
  const displayName = useDisplayName(name);
  const language = detectScriptLanguage(displayName, useLanguage());
  return (
    <Text variant="label" language={language} {...textProps}>
      {displayName}
    </Text>
  );
}
