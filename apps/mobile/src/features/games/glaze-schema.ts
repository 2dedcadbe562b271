import { z } from 'zod';
import { GLAZES } from '../../ui/artwork';

/** Parses the name of a glaze to its colour value. */
export const glazeSchema = z
  .enum(Object.keys(GLAZES) as (keyof typeof GLAZES)[])
  .transform((name) => GLAZES[name]);
