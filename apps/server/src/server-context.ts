import type { ServerConfig } from './config';
import type { Corpus } from './corpus';
import type { Database } from './database/database';
import type { KeyedHashFunction } from './database/keyed-hash';
import type { PurchaseVerifiers } from './features/purchases/create-purchase-verifiers';
import type { Metrics } from './metrics/metrics';
import type { Models } from './models/model-factories';
import type { MemoryBudget } from './rate-limits/memory-budget';
import type { RateLimiter } from './rate-limits/rate-limiter';

/** The dependencies of the features' routes. */
export interface ServerContext {
  config: ServerConfig;
  database: Database;
  corpus: Corpus;
  models: Models;
  modelProviderName: string;
  purchaseVerifiers: PurchaseVerifiers;
  rateLimiter: RateLimiter;
  mediaMemory: MemoryBudget;
  metrics: Metrics;
  computeKeyedHash: KeyedHashFunction;
}
