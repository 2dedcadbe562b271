// SKELETON (owner: calls). Must stay callable without arguments.
import type { SpeechModel } from '../../src/models/speech-model';

export function createFakeSpeechModel(): SpeechModel {
  return {};
}
