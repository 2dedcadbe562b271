import type { Language } from '@companion/contracts/language';
import type { Corpus } from '../../corpus';
import type { VisionModel } from '../../models/vision-model';

export interface VisionJob {
  corpus: Corpus;
  model: VisionModel;
  jpeg: Buffer;
  language: Language;
  signal: AbortSignal;
}
