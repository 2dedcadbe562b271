import { LANGUAGES, type Language } from '@companion/contracts/language';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { Chip, Row } from '../../../ui';

interface LanguageChipsProps {
  selectedLanguage: Language;
  onSelect: (language: Language) => void;
}

export function LanguageChips({ selectedLanguage, onSelect }: LanguageChipsProps): ReactNode {
  return (
    <Row role="radiogroup" gap="sm" wraps>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          language={language}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
        />
      ))}
    </Row>
  );
}
