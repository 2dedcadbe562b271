import type { Language } from '@companion/contracts/language';
import type { FastifyBaseLogger } from 'fastify';
import type { Corpus } from '../../corpus';
import type { GroundingDependencies } from '../../grounding/check-claims';
import type { VisionModel } from '../../models/vision-model';

export interface VisionJob extends GroundingDependencies {
  corpus: Corpus;
  model: VisionModel;
  jpeg: Buffer;
  language: Language;
  signal: AbortSignal;
  log: FastifyBaseLogger;
}
