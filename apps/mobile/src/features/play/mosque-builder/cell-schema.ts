import { z } from 'zod';
import { PAINT_COLORS, PART_VARIANTS, PARTS } from './mosque-grid';

export const cellSchema = z.union(
  PARTS.map((part) =>
    z.object({
      part: z.literal(part),
      variant: z.enum(PART_VARIANTS[part]),
      color: z.enum(PAINT_COLORS),
    }),
  ),
);
