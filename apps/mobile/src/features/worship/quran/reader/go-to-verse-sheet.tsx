import type { Surah } from '@companion/scripture/surahs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../../../ui';
import { parseVerseNumber } from './parse-verse-number';

interface GoToVerseSheetProps {
  surah: Surah;
  onSelect: (verseNumber: number) => void;
  onClose: () => void;
}

export function GoToVerseSheet({ surah, onSelect, onClose }: GoToVerseSheetProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const verseNumber = parseVerseNumber(text, surah);
  const total = surah.verseCount;

  function submitVerse(): void {
    setHasSubmitted(true);
    if (verseNumber !== undefined) onSelect(verseNumber);
  }

  return (
    <Sheet title={t('reader.goToVerse')} onClose={onClose}>
      <TextField
        label={t('reader.verseNumber', { total })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitVerse}
        errorMessage={
          hasSubmitted && verseNumber === undefined
            ? t('reader.invalidVerse', { total })
            : undefined
        }
        inputMode="numeric"
        autoFocus
      />
      <Button label={t('reader.go')} onPress={submitVerse} />
    </Sheet>
  );
}
