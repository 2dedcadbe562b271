import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import { useAiRequest, type Request } from '../../../services/requests';
import { createHalalResult } from './halal-result';
import { useSaveResult } from './use-save-result';

export type LabelPhotoOutcome =
  | { status: 'saved' }
  | { status: 'refused'; text: string }
  | { status: 'needs_retake'; transcription: string };

export type LabelPhotoRequest = Request<Photo, LabelPhotoOutcome>;

export function useLabelPhoto(barcode?: string): LabelPhotoRequest {
  const { aiService } = useDependencies();
  const language = useLanguage();
  const saveResult = useSaveResult(barcode);

  return useAiRequest(async (photo: Photo, signal): Promise<LabelPhotoOutcome> => {
    const outcome = await aiService.vision.readIngredients({ photo, language, signal });
    if (outcome.status === 'refused') return outcome;
    if (outcome.status === 'no_legible_text') return { status: 'needs_retake', transcription: '' };

    const { transcription, productName, ...modelReading } = outcome.result;
    const result = createHalalResult({ source: 'photo', text: transcription, modelReading });
    if (!result) return { status: 'needs_retake', transcription };
    await saveResult(result, { title: productName || undefined, photo });
    return { status: 'saved' };
  });
}
