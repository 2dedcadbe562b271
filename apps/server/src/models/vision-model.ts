import type { Language } from '@companion/contracts/language';
import { labelReadingSchema, type LabelReading } from '@companion/contracts/vision';
import { z } from 'zod';
import type { ModelConfig } from './model-config';
import { createOpenAiChatModel, type JsonRequest } from './chat-model';
import { getLanguageName } from './language-name';
import { ModelRefusalError } from './model-refusal-error';
import type { UsageListener } from './stream-completion';
import { VISION_INSTRUCTIONS } from './vision-instructions';

const draftSegmentSchema = z.object({
  text: z.string(),
  isHadith: z.boolean(),
  translation: z.string(),
});
export type DraftSegment = z.infer<typeof draftSegmentSchema>;

const draftDescriptionSchema = z.object({
  description: z.string(),
  transcription: z.string(),
  englishTranslation: z.string(),
});
export type DraftDescription = z.infer<typeof draftDescriptionSchema>;

/** Every method throws a ModelRefusalError or an ApiError. */
export interface VisionModel {
  /** Resolves to no segments when the image has no legible text. */
  translateImage(jpeg: Buffer, language: Language, signal: AbortSignal): Promise<DraftSegment[]>;
  translateTexts(texts: string[], language: Language, signal: AbortSignal): Promise<string[]>;
  readLabel(jpeg: Buffer, language: Language, signal: AbortSignal): Promise<LabelReading>;
  describeImage(jpeg: Buffer, signal: AbortSignal): Promise<DraftDescription>;
}

interface TaskInput {
  language: Language;
  jpeg?: Buffer;
  texts?: string[];
}

export function createOpenAiVisionModel(config: ModelConfig, onUsage?: UsageListener): VisionModel {
  const chatModel = createOpenAiChatModel(config, onUsage);

  async function runTask<Result>(
    name: keyof typeof VISION_INSTRUCTIONS,
    resultSchema: z.ZodType<Result>,
    { language, jpeg, texts }: TaskInput,
    signal: AbortSignal,
  ): Promise<Result> {
    // Self-hosted servers have no refusal channel, so the schema has a field for it.
    const request: JsonRequest<{ refusal: string | null; result: Result }> = {
      name,
      instructions: VISION_INSTRUCTIONS[name],
      input: { targetLanguage: getLanguageName(language), texts },
      imageUrl: jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`,
      schema: z.object({ refusal: z.string().nullable(), result: resultSchema }),
    };
    const { refusal, result } = await chatModel.generateJson(request, signal);
    if (refusal?.trim()) throw new ModelRefusalError(refusal, 'output');
    return result;
  }

  return {
    translateImage: (jpeg, language, signal) =>
      runTask('image_translation', z.array(draftSegmentSchema), { jpeg, language }, signal),
    translateTexts: (texts, language, signal) =>
      runTask('text_translation', z.array(z.string()), { texts, language }, signal),
    readLabel: (jpeg, language, signal) =>
      runTask('label_reading', labelReadingSchema, { jpeg, language }, signal),
    describeImage: (jpeg, signal) =>
      runTask('image_description', draftDescriptionSchema, { jpeg, language: 'en' }, signal),
  };
}
