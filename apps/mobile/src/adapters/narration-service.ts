// SKELETON
import type { NarrationService } from '../ports/narration-service';
import type { ApiClient } from './http/api-client';

export function createNarrationService(apiClient: ApiClient): NarrationService {
  return {} as NarrationService;
}
