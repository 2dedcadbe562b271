import { z } from 'zod';
import { errorBodySchema } from './errors';

export const MAX_IMAGE_PROMPT_LENGTH = 500;

export const IMAGE_STYLES = ['geometric', 'mosque_silhouette', 'calligraphy'] as const;
export type ImageStyle = (typeof IMAGE_STYLES)[number];

export const IMAGE_REFUSAL_REASONS = ['sacred_figure', 'people', 'inappropriate'] as const;
export type ImageRefusalReason = (typeof IMAGE_REFUSAL_REASONS)[number];

export const imageRequestSchema = z
  .strictObject({
    /** For calligraphy it names only colours and a pattern, and may be empty. */
    prompt: z.string().trim().max(MAX_IMAGE_PROMPT_LENGTH),
    style: z.enum(IMAGE_STYLES),
  })
  .refine(({ prompt, style }) => prompt !== '' || style === 'calligraphy', {
    path: ['prompt'],
    message: 'must not be empty unless style is calligraphy',
  });
export type ImageRequest = z.infer<typeof imageRequestSchema>;

const imageRefusalSchema = z.object({
  reason: z.enum(IMAGE_REFUSAL_REASONS),
  /** The model's own words, when it gave any. */
  text: z.string().optional(),
});
export type ImageRefusal = z.infer<typeof imageRefusalSchema>;

export const imageEventSchema = z.discriminatedUnion('event', [
  /** A square JPEG. */
  z.object({ event: z.literal('image'), data: z.object({ imageBase64: z.string().min(1) }) }),
  z.object({ event: z.literal('refusal'), data: imageRefusalSchema }),
  z.object({ event: z.literal('error'), data: errorBodySchema }),
]);
export type ImageEvent = z.infer<typeof imageEventSchema>;
