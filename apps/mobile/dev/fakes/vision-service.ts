import type { Language } from '@companion/contracts/language';
import type { PhotoDescription, TranslatedSegment, Translation } from '@companion/contracts/vision';
import {
  getSampleLabel,
  getSampleParagraphs,
  getSampleText,
  SAMPLE_PHOTO_IDS,
  type SamplePhotoId,
} from '@companion/sample-photos/sample-content';
import { getSamplePhoto } from '@companion/sample-photos/sample-photos';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import type { VisionInput, VisionOutcome, VisionService } from '../../src/ports/vision-service';
import { beginFakeRequest, FAKE_REFUSAL_TEXT, type SimulatedDevice } from '../simulated-device';

/** Reads the sample photos. Verse matching runs on the server, so this fake knows their refs. */
export function createFakeVisionService(device: SimulatedDevice): VisionService {
  async function readPhoto<Result>(
    { photo, language }: VisionInput,
    readSample: (id: SamplePhotoId, language: Language) => Result | undefined,
  ): Promise<VisionOutcome<Result>> {
    if (beginFakeRequest(device).isRefused) return { status: 'refused', text: FAKE_REFUSAL_TEXT };
    const sampleId = SAMPLE_PHOTO_IDS.find((id) => getSamplePhoto(id).base64 === photo.base64);
    const result = sampleId && readSample(sampleId, language);
    return result ? { status: 'read', result } : { status: 'no_legible_text' };
  }

  return {
    translateText: (input) => readPhoto(input, translateSample),
    readIngredients: (input) => readPhoto(input, getSampleLabel),
    describePhoto: (input) => readPhoto(input, describeSample),
  };
}

function translateSample(id: SamplePhotoId, language: Language): Translation | undefined {
  const segments = getSampleParagraphs(id).map((paragraph): TranslatedSegment => {
    const sourceText = paragraph.text;
    if ('translation' in paragraph) {
      return { kind: 'text', sourceText, machineTranslation: paragraph.translation[language] };
    }
    const evidence = getQuranEvidence(paragraph.ref, language);
    return {
      kind: 'quran',
      sourceText,
      evidence,
      otherRefs: [],
      isPartial: false,
      hasDifferentWording: false,
    };
  });
  return segments.length > 0 ? { segments } : undefined;
}

function describeSample(id: SamplePhotoId): PhotoDescription | undefined {
  const photoContext = getSampleText(id);
  return photoContext === '' ? undefined : { photoContext };
}
