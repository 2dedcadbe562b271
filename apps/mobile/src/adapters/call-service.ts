// SKELETON
import type { CallService } from '../ports/call-service';
import type { ApiClient } from './http/api-client';

export function createCallService(apiClient: ApiClient): CallService {
  return {} as CallService;
}
