import { z } from 'zod';
import { ILLUSTRATION_COLORS } from '../../../ui/artwork';

/** Parses a key of ILLUSTRATION_COLORS to its colour value. */
export const illustrationColorSchema = z
  .enum(Object.keys(ILLUSTRATION_COLORS) as (keyof typeof ILLUSTRATION_COLORS)[])
  .transform((name) => ILLUSTRATION_COLORS[name]);
