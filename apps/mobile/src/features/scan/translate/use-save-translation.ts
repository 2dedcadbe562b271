import type { Language } from '@companion/contracts/language';
import type { Translation } from '@companion/contracts/vision';
import { useState } from 'react';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import { useFailureToast } from '../../../ui';
import { mapToStoredTranslation, useScanRepository } from '../history';
import { summarizeTranslation } from './segments';
import { useTranslationText } from './use-translation-text';

export interface TranslatedPhoto {
  photo: Photo;
  language: Language;
  translation: Translation;
}

type SaveStatus = 'unsaved' | 'saving' | 'saved';

export function useSaveTranslation({ photo, language, translation }: TranslatedPhoto): {
  status: SaveStatus;
  saveTranslation: () => void;
} {
  const { haptics } = useDependencies();
  const repository = useScanRepository();
  const showFailure = useFailureToast();
  const resultText = useTranslationText(translation);
  const [status, setStatus] = useState<SaveStatus>('unsaved');

  async function saveTranslation(): Promise<void> {
    setStatus('saving');
    try {
      await repository.saveScan({
        kind: 'translate',
        photo,
        targetLang: language,
        sourceText: translation.segments.map(({ sourceText }) => sourceText).join('\n'),
        resultText,
        ...summarizeTranslation(translation),
        details: mapToStoredTranslation(translation),
      });
      haptics.playEffect('success');
      setStatus('saved');
    } catch (error) {
      setStatus('unsaved');
      showFailure(error);
    }
  }

  return { status, saveTranslation: () => void saveTranslation() };
}
