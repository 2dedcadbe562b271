import { IMAGE_STYLES, type ImageStyle } from '@companion/contracts/images';
import type { RxDatabase, RxDocument, RxQuery } from 'rxdb';
import { getCollection, purgeRemovedDocuments } from '../../database/collection-definition';
import type { FileStore } from '../../ports/file-store';
import { generatedImageCollection, type GeneratedImage } from './collections';

export interface GalleryRepository {
  /** Newest first. */
  queryImages(limit?: number): RxQuery<GeneratedImage, RxDocument<GeneratedImage>[]>;
  queryImage(id: string): RxQuery<GeneratedImage, RxDocument<GeneratedImage> | null>;
  saveImage(image: Omit<GeneratedImage, 'filePath' | 'createdAt'>, base64: string): Promise<void>;
  /** Also deletes the file of an image whose document was never saved. */
  deleteImage(id: string): Promise<void>;
}

/** The server sends a JPEG. Calligraphy is captured on the device as a PNG. */
export function getFileFormat(style: ImageStyle): { extension: string; mimeType: string } {
  return style === 'calligraphy'
    ? { extension: 'png', mimeType: 'image/png' }
    : { extension: 'jpg', mimeType: 'image/jpeg' };
}

function getFilePath(id: string, style: ImageStyle): string {
  return `gallery/${id}.${getFileFormat(style).extension}`;
}

export function createGalleryRepository(
  database: RxDatabase,
  fileStore: FileStore,
): GalleryRepository {
  const collection = getCollection(database, generatedImageCollection);
  return {
    queryImages: (limit) =>
      collection.find({ sort: [{ createdAt: 'desc' }, { id: 'desc' }], limit }),
    queryImage: (id) => collection.findOne(id),
    async saveImage(image, base64) {
      // The file is written first, because recovery settles the hold when the document exists.
      const filePath = getFilePath(image.id, image.style);
      await fileStore.writeFile(filePath, base64);
      await collection.insert({ ...image, filePath, createdAt: new Date().toISOString() });
    },
    async deleteImage(id) {
      const document = await collection.findOne(id).exec();
      await document?.remove();
      for (const style of IMAGE_STYLES) await fileStore.deleteFile(getFilePath(id, style));
      await purgeRemovedDocuments(collection);
    },
  };
}
