export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
