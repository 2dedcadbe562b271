import type { ReactNode } from 'react';
import { Stroke } from '../../../ui/artwork';

const LETTER_PATHS = {
  alif: 'M-1 -34Q2 0 0 34',
  ba: 'M-32 -18Q-42 10 0 10Q42 10 32 -24M0 32h.1',
  ta: 'M-32 -4Q-42 24 0 24Q42 24 32 -10M-8 -16h.1M8 -16h.1',
  tha: 'M-32 0Q-42 28 0 28Q42 28 32 -6M-8 -10h.1M8 -10h.1M0 -25h.1',
  jim: 'M-24 -26Q-14 -38 0 -31T28 -28Q-28 -24 -27 10Q-24 44 28 33M4 6h.1',
};

interface LetterOutlineProps {
  name: keyof typeof LETTER_PATHS;
  color: string;
}

/** An Arabic letter for artwork. It fits a 100-unit square centred on the origin. */
export function LetterOutline({ name, color }: LetterOutlineProps): ReactNode {
  return <Stroke d={LETTER_PATHS[name]} color={color} width={10} />;
}
