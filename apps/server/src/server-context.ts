import type { ServerConfig } from './config';
import type { Corpus } from './corpus';
import type { Database } from './database/database';
import type { KeyedHashFunction } from './database/keyed-hash';
import type { PurchaseVerifiers } from './features/purchases/create-purchase-verifiers';
import type { ChatModel } from './models/chat-model';
import type { ImageModel } from './models/image-model';
import type { SpeechModel } from './models/speech-model';
import type { TranscriptionModel } from './models/transcription-model';
import type { VisionModel } from './models/vision-model';
import type { RateLimiter } from './rate-limits/rate-limiter';

export interface Models {
  chat: ChatModel;
  vision: VisionModel;
  image: ImageModel;
  transcription: TranscriptionModel;
  speech: SpeechModel;
}

/** What every feature's routes may use. */
export interface ServerContext {
  config: ServerConfig;
  database: Database;
  corpus: Corpus;
  models: Models;
  modelProviderName: string;
  purchaseVerifiers: PurchaseVerifiers;
  rateLimiter: RateLimiter;
  computeKeyedHash: KeyedHashFunction;
}
