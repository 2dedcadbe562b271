import { GLAZES } from '../../../ui/artwork/glazes';
import type { PaintColor } from '../mosque-grid';
import type { Ink } from './shape';

/** `body` is the colour that the user picks, and `accent` is the trim that goes with it. */
export const PALETTE: Record<PaintColor, { body: string; accent: string }> = {
  ivory: { body: GLAZES.ivory, accent: GLAZES.turquoise },
  sand: { body: GLAZES.sand, accent: GLAZES.terracotta },
  gold: { body: '#F2BC3F', accent: GLAZES.ivory },
  turquoise: { body: '#25AEB8', accent: GLAZES.ivory },
  green: { body: GLAZES.green, accent: GLAZES.sand },
  red: { body: '#C65A3A', accent: GLAZES.ivory },
  blue: { body: '#2F68B2', accent: GLAZES.mist },
  pink: { body: '#EE9FA4', accent: GLAZES.ivory },
  orange: { body: GLAZES.sunset, accent: GLAZES.ivory },
  purple: { body: '#8660AE', accent: GLAZES.sand },
  teal: { body: GLAZES.teal, accent: GLAZES.sky },
  lime: { body: '#A9CF6B', accent: GLAZES.deepGreen },
};

/** `light` and `shade` are translucent, so one path of each serves every body colour. */
const CONSTANT_FILLS = {
  light: '#FFFFFF47',
  shade: '#4A24102E',
  opening: '#14384A',
  wood: '#96592F',
  gold: '#E5A82E',
};

export function getFill(ink: Ink, color: PaintColor): string {
  return ink === 'body' || ink === 'accent' ? PALETTE[color][ink] : CONSTANT_FILLS[ink];
}

/** From top to bottom. Neither is a paint, so a mosque of any colour shows against them. */
export const SKY_COLORS = ['#7CC4DD', '#C2E6EA'] as const;
