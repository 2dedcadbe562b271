import { IMAGE_STYLES } from '@companion/contracts/images';
import { z } from 'zod';
import type { CollectionDefinition } from '../../database/collection-definition';

const generatedImageSchema = z.object({
  /** Also the ID of the wallet hold that paid for the image. */
  id: z.string(),
  prompt: z.string(),
  style: z.enum(IMAGE_STYLES),
  /** The verse that a calligraphy image shows. */
  verseRef: z.string().optional(),
  /** Relative to the file store. */
  filePath: z.string(),
  createdAt: z.iso.datetime(),
});
export type GeneratedImage = z.infer<typeof generatedImageSchema>;

export const generatedImageCollection: CollectionDefinition<GeneratedImage> = {
  name: 'generated_images',
  backupRules: { getFilePath: ({ filePath }) => filePath },
  documentSchema: generatedImageSchema,
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: 36 },
      prompt: { type: 'string' },
      style: { type: 'string' },
      verseRef: { type: 'string' },
      filePath: { type: 'string' },
      createdAt: { type: 'string', maxLength: 24 },
    },
    required: ['id', 'prompt', 'style', 'filePath', 'createdAt'],
    indexes: ['createdAt'],
  },
};
