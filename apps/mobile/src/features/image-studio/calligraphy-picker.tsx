import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { Card } from '../../ui';
import { CalligraphySheet } from './calligraphy-sheet';
import { CalligraphySummary } from './calligraphy-summary';
import { getChoiceTitle, type CalligraphyChoice } from './calligraphy-texts';

interface CalligraphyPickerProps {
  selectedChoice: CalligraphyChoice;
  onSelect: (choice: CalligraphyChoice) => void;
}

export function CalligraphyPicker({ selectedChoice, onSelect }: CalligraphyPickerProps): ReactNode {
  const { t } = useTranslation('image-studio');
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectChoice(choice: CalligraphyChoice): void {
    setIsOpen(false);
    onSelect(choice);
  }

  return (
    <>
      <Card
        aria-label={t('calligraphy.choose')}
        aria-valuetext={getChoiceTitle(selectedChoice, language)}
        onPress={() => setIsOpen(true)}
      >
        <CalligraphySummary choice={selectedChoice} icon={ChevronDown} />
      </Card>
      {isOpen && (
        <CalligraphySheet
          selectedChoice={selectedChoice}
          onSelect={selectChoice}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
