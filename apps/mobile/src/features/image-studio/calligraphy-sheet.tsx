import { searchSurahs } from '@companion/scripture/search-surahs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { Card, Sheet, Text, TextField } from '../../ui';
import { CalligraphySummary } from './calligraphy-summary';
import {
  createVerseChoice,
  getChoiceTitle,
  listPresetChoices,
  type CalligraphyChoice,
} from './calligraphy-texts';
import { useCalligraphyText } from './use-calligraphy-text';

const MAX_RESULT_COUNT = 7;

/** The presets for a blank query, the named verse, or else the first verses of the named surah. */
function searchChoices(query: string): CalligraphyChoice[] {
  if (query.trim() === '') return listPresetChoices();
  const { surahs, verseNumber } = searchSurahs(query);
  if (verseNumber) {
    return surahs
      .slice(0, MAX_RESULT_COUNT)
      .map(({ number }) => createVerseChoice(number, verseNumber));
  }
  const [surah] = surahs;
  if (!surah) return [];
  const length = Math.min(surah.verseCount, MAX_RESULT_COUNT);
  return Array.from({ length }, (_value, index) => createVerseChoice(surah.number, index + 1));
}

interface SelectionProps {
  selectedChoice: CalligraphyChoice;
  onSelect: (choice: CalligraphyChoice) => void;
}

function ChoiceCard({
  choice,
  selectedChoice,
  onSelect,
}: SelectionProps & { choice: CalligraphyChoice }): ReactNode {
  const title = getChoiceTitle(choice, useLanguage());
  const text = useCalligraphyText(choice).value;
  const isSelected = choice.ref === selectedChoice.ref;
  const summary = (
    <CalligraphySummary choice={choice} icon={isSelected ? CircleCheck : undefined} />
  );
  if (!text) return <Card>{summary}</Card>;
  return (
    <Card
      role="radio"
      aria-label={choice.preset ? title : `${title} ${choice.verseNumber}`}
      aria-checked={isSelected}
      onPress={() => onSelect(choice)}
    >
      {summary}
    </Card>
  );
}

export function CalligraphySheet({
  onClose,
  ...selection
}: SelectionProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('image-studio');
  const [query, setQuery] = useState('');
  const choices = useMemo(() => searchChoices(query), [query]);
  return (
    <Sheet title={t('calligraphy.choose')} onClose={onClose}>
      <TextField
        label={t('calligraphy.search')}
        placeholder={t('calligraphy.searchExample')}
        value={query}
        onChangeText={setQuery}
        maxLength={60}
        autoCorrect={false}
        returnKeyType="search"
      />
      {choices.length === 0 && <Text color="textMuted">{t('calligraphy.noResults')}</Text>}
      {choices.map((choice) => (
        <ChoiceCard key={choice.ref} choice={choice} {...selection} />
      ))}
    </Sheet>
  );
}
