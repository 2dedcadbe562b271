import { languageSchema, type Language } from '@companion/contracts/language';
import type { Translation } from '@companion/contracts/vision';
import { useState } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import type { VisionInput, VisionOutcome } from '../../../ports/vision-service';
import { defineSetting, useSetting } from '../../../services/preferences';
import { useAiRequest, type Request } from '../../../services/requests';
import type { TranslatedPhoto } from './use-save-translation';

/** Null follows the interface language. */
const targetLanguageSetting = defineSetting('translationLanguage', languageSchema.nullable(), null);

export interface PhotoTranslation {
  photo: Photo | undefined;
  /** Discards the result of the previous photo. */
  replacePhoto: (photo: Photo | undefined) => void;
  language: Language;
  selectLanguage: (language: Language) => void;
  request: Request<VisionInput, VisionOutcome<Translation>>;
  result: TranslatedPhoto | undefined;
  /** Also remembers the language of `result` for the next photo. */
  showResult: (result: TranslatedPhoto) => void;
}

export function useTranslationRequest(
  onTranslated: (result: TranslatedPhoto) => void,
): PhotoTranslation['request'] {
  const { aiService } = useDependencies();
  return useAiRequest(async ({ photo, language }: VisionInput, signal) => {
    const outcome = await aiService.vision.translateText({ photo, language, signal });
    if (outcome.status === 'read' && !signal.aborted) {
      onTranslated({ photo, language, translation: outcome.result });
    }
    return outcome;
  });
}

export function usePhotoTranslation(): PhotoTranslation {
  const interfaceLanguage = useLanguage();
  const [targetLanguage, selectLanguage] = useSetting(targetLanguageSetting);
  const [photo, setPhoto] = useState<Photo>();
  const [result, setResult] = useState<TranslatedPhoto>();
  const request = useTranslationRequest(setResult);

  function showResult(newResult: TranslatedPhoto): void {
    selectLanguage(newResult.language);
    setResult(newResult);
  }

  function replacePhoto(newPhoto: Photo | undefined): void {
    request.reset();
    setResult(undefined);
    setPhoto(newPhoto);
  }

  return {
    photo,
    replacePhoto,
    language: targetLanguage ?? interfaceLanguage,
    selectLanguage,
    request,
    result,
    showResult,
  };
}
