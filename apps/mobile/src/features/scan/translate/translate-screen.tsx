import type { ReactNode } from 'react';
import { CaptureStep } from './capture-step';
import { LanguageStep } from './language-step';
import { ResultStep } from './result-step';
import { RetakeStep } from './retake-step';
import { usePhotoTranslation } from './use-photo-translation';

export function TranslateScreen(): ReactNode {
  const photoTranslation = usePhotoTranslation();
  const { photo, replacePhoto, request, result, showResult } = photoTranslation;
  const { state } = request;

  if (!photo) return <CaptureStep onPhotoSelected={replacePhoto} />;
  if (result) {
    return (
      <ResultStep
        key={result.language}
        result={result}
        onTranslated={showResult}
        onScanAnother={() => replacePhoto(undefined)}
      />
    );
  }
  if (state.status === 'success' && state.output.status !== 'read') {
    return <RetakeStep photo={photo} outcome={state.output} onPhotoSelected={replacePhoto} />;
  }
  return <LanguageStep {...photoTranslation} photo={photo} />;
}
