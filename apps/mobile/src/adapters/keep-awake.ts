// SKELETON
import type { KeepAwake } from '../ports/keep-awake';

export function createKeepAwake(): KeepAwake {
  return {} as KeepAwake;
}
