import { languageSchema, type Language } from '@companion/contracts/language';
import type { Translation } from '@companion/contracts/vision';
import { useState } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import type { VisionInput, VisionOutcome } from '../../../ports/vision-service';
import { defineSetting, useSetting } from '../../../services/preferences';
import { useAiRequest, type Request } from '../../../services/requests';

/** Null follows the interface language. */
const targetLanguageSetting = defineSetting('translationLanguage', languageSchema.nullable(), null);

export interface PhotoTranslation {
  photo: Photo | undefined;
  /** Discards the result of the previous photo. */
  replacePhoto: (photo: Photo | undefined) => void;
  language: Language;
  selectLanguage: (language: Language) => void;
  request: Request<VisionInput, VisionOutcome<Translation>>;
}

export function usePhotoTranslation(): PhotoTranslation {
  const { aiService } = useDependencies();
  const interfaceLanguage = useLanguage();
  const [targetLanguage, selectLanguage] = useSetting(targetLanguageSetting);
  const [photo, setPhoto] = useState<Photo>();
  const request = useAiRequest((input: VisionInput, signal) =>
    aiService.vision.translateText({ ...input, signal }),
  );

  function replacePhoto(newPhoto: Photo | undefined): void {
    request.reset();
    setPhoto(newPhoto);
  }

  return {
    photo,
    replacePhoto,
    language: targetLanguage ?? interfaceLanguage,
    selectLanguage,
    request,
  };
}
