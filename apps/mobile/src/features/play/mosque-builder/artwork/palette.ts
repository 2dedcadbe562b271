import { ILLUSTRATION_COLORS } from '../../../../ui/artwork/illustration-colors';
import type { PaintColor } from '../mosque-grid';
import type { FillRole } from './shape';

/** `body` is the colour that the user picks, and `accent` is the trim that goes with it. */
export const PALETTE: Record<PaintColor, { body: string; accent: string }> = {
  ivory: { body: ILLUSTRATION_COLORS.ivory, accent: ILLUSTRATION_COLORS.turquoise },
  sand: { body: ILLUSTRATION_COLORS.sand, accent: ILLUSTRATION_COLORS.terracotta },
  gold: { body: '#F2BC3F', accent: ILLUSTRATION_COLORS.ivory },
  turquoise: { body: '#25AEB8', accent: ILLUSTRATION_COLORS.ivory },
  green: { body: ILLUSTRATION_COLORS.green, accent: ILLUSTRATION_COLORS.sand },
  red: { body: '#C65A3A', accent: ILLUSTRATION_COLORS.ivory },
  blue: { body: '#2F68B2', accent: ILLUSTRATION_COLORS.mist },
  pink: { body: '#EE9FA4', accent: ILLUSTRATION_COLORS.ivory },
  orange: { body: ILLUSTRATION_COLORS.sunset, accent: ILLUSTRATION_COLORS.ivory },
  purple: { body: '#8660AE', accent: ILLUSTRATION_COLORS.sand },
  teal: { body: ILLUSTRATION_COLORS.teal, accent: ILLUSTRATION_COLORS.sky },
  lime: { body: '#A9CF6B', accent: ILLUSTRATION_COLORS.deepGreen },
};

/** `light` and `shade` are translucent, so one path of each serves every body colour. */
const CONSTANT_FILLS = {
  light: '#FFFFFF47',
  shade: '#4A24102E',
  opening: '#14384A',
  wood: '#96592F',
  gold: '#E5A82E',
};

export function getFill(fillRole: FillRole, color: PaintColor): string {
  return fillRole === 'body' || fillRole === 'accent'
    ? PALETTE[color][fillRole]
    : CONSTANT_FILLS[fillRole];
}

/** From top to bottom. Neither is a paint, so a mosque of any colour shows against them. */
export const SKY_COLORS = ['#7CC4DD', '#C2E6EA'] as const;
