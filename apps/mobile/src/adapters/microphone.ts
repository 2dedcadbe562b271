// SKELETON
import type { Microphone } from '../ports/microphone';

export function createMicrophone(): Microphone {
  return {} as Microphone;
}
