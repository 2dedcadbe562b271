import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { Card, Column, Icon, Row, Sheet, Text, type IconGlyph } from '../../ui';
import { listCalligraphyTexts, type CalligraphyText } from './calligraphy-texts';

function CalligraphySummary({
  text,
  icon,
}: {
  text: CalligraphyText;
  icon?: IconGlyph;
}): ReactNode {
  const { t } = useTranslation('image-studio');
  const language = useLanguage();
  const verse = `${text.surahNumber}:${text.verseNumber}`;
  return (
    <Column gap="xs">
      <Text language="ar" scale={1.15} isCentered>
        {text.lines.join(' ')}
      </Text>
      <Row>
        <Column gap="none" fills>
          <Text variant="label">{text.title[language]}</Text>
          <Text variant="caption" color="textMuted">
            {t(text.isExcerpt ? 'calligraphy.excerpt' : 'calligraphy.verse', { verse })}
          </Text>
        </Column>
        {icon && <Icon icon={icon} color="primary" />}
      </Row>
    </Column>
  );
}

interface CalligraphyPickerProps {
  selectedText: CalligraphyText;
  onSelect: (text: CalligraphyText) => void;
}

export function CalligraphyPicker({ selectedText, onSelect }: CalligraphyPickerProps): ReactNode {
  const { t } = useTranslation('image-studio');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectText(text: CalligraphyText): void {
    setIsOpen(false);
    onSelect(text);
  }

  return (
    <>
      <Card
        aria-label={t('calligraphy.choose')}
        aria-valuetext={selectedText.title[language]}
        onPress={() => setIsOpen(true)}
      >
        <CalligraphySummary text={selectedText} icon={ChevronDown} />
      </Card>
      {isOpen && (
        <Sheet title={t('calligraphy.choose')} onClose={() => setIsOpen(false)}>
          {listCalligraphyTexts().map((text) => {
            const isSelected = text.ref === selectedText.ref;
            return (
              <Card
                key={text.ref}
                role="radio"
                aria-label={text.title[language]}
                aria-checked={isSelected}
                onPress={() => selectText(text)}
              >
                <CalligraphySummary text={text} icon={isSelected ? CircleCheck : undefined} />
              </Card>
            );
          })}
        </Sheet>
      )}
    </>
  );
}
