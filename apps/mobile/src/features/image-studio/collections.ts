import type { ImageStyle } from '@companion/contracts/images';
import type { CollectionDefinition } from '../../database/collection-definition';

export interface GeneratedImage {
  /** Also the ID of the wallet hold that paid for the image. */
  id: string;
  prompt: string;
  style: ImageStyle;
  /** The verse that a calligraphy image shows. */
  verseRef?: string;
  /** Relative to the file store. */
  filePath: string;
  createdAt: string;
}

export const generatedImageCollection: CollectionDefinition<GeneratedImage> = {
  name: 'generated_images',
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

export const imageStudioCollections = [generatedImageCollection];
