// SKELETON (owner: calls). Must stay callable without arguments.
import type { TranscriptionModel } from '../../src/models/transcription-model';

export function createFakeTranscriptionModel(): TranscriptionModel {
  return {};
}
