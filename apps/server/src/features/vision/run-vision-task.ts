import type { VisionEvent, VisionRequest } from '@companion/contracts/vision';
import { ModelRefusalError } from '../../models/model-refusal-error';
import { checkRefusal, verifyReasons } from './check-model-prose';
import { formatPhotoContext } from './photo-context';
import { translatePhoto } from './translate-photo';
import type { VisionJob } from './vision-job';

const NO_LEGIBLE_TEXT: VisionEvent = { event: 'no_legible_text', data: {} };

const TASK_HANDLERS: Record<VisionRequest['task'], (job: VisionJob) => Promise<VisionEvent>> = {
  async translate(job) {
    const segments = await translatePhoto(job);
    return segments.length > 0 ? { event: 'translate', data: { segments } } : NO_LEGIBLE_TEXT;
  },
  async ingredients(job) {
    const reading = await job.model.readLabel(job.jpeg, job.language, job.signal);
    const ingredients = await verifyReasons(reading.ingredients, job);
    const isEmpty = reading.transcription.trim() === '' && ingredients.length === 0;
    return isEmpty ? NO_LEGIBLE_TEXT : { event: 'ingredients', data: { ...reading, ingredients } };
  },
  async describe({ corpus, model, jpeg, signal }) {
    const photoContext = await formatPhotoContext(corpus, await model.describeImage(jpeg, signal));
    return photoContext === '' ? NO_LEGIBLE_TEXT : { event: 'describe', data: { photoContext } };
  },
};

export async function runVisionTask(
  task: VisionRequest['task'],
  job: VisionJob,
): Promise<VisionEvent> {
  try {
    return await TASK_HANDLERS[task](job);
  } catch (error) {
    if (!(error instanceof ModelRefusalError)) throw error;
    return { event: 'refusal', data: { text: await checkRefusal(error, job) } };
  }
}
