import type { ReactNode } from 'react';
import { CaptureStep } from './capture-step';
import { LanguageStep } from './language-step';
import { ResultStep } from './result-step';
import { RetakeStep } from './retake-step';
import { usePhotoTranslation } from './use-photo-translation';

export function TranslateScreen(): ReactNode {
  const photoTranslation = usePhotoTranslation();
  const { photo, replacePhoto, request } = photoTranslation;
  const { state } = request;

  if (!photo) return <CaptureStep onPhotoSelected={replacePhoto} />;
  if (state.status !== 'success') return <LanguageStep {...photoTranslation} photo={photo} />;
  if (state.output.status !== 'read') {
    return <RetakeStep photo={photo} outcome={state.output} onPhotoSelected={replacePhoto} />;
  }
  return (
    <ResultStep
      photo={photo}
      language={state.input.language}
      translation={state.output.result}
      onChangeLanguage={request.reset}
      onScanAnother={() => replacePhoto(undefined)}
    />
  );
}
