import { z } from 'zod';
import { MANUAL_IDS } from './manuals';

export const citationSchema = z.strictObject({
  work: z.enum(MANUAL_IDS),
  volume: z.int().positive(),
  page: z.int().positive(),
  endPage: z.int().positive().optional(),
  /** Arabic terms of the ruling, by which content verification locates the page. */
  searchTerms: z.array(z.string().trim().min(1)).min(1),
});
export type Citation = z.infer<typeof citationSchema>;
