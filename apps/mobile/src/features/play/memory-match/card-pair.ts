import type { LocalizedText } from '@companion/contracts/language';
import type { MotifName } from '../common';

/** One card shows `arabic`, and its partner shows `label`. */
export interface TextPair {
  arabic: string;
  label: LocalizedText;
  /** How `arabic` is read, when `label` is its meaning. */
  reading?: LocalizedText;
}

export type CardPair = MotifName | TextPair;
