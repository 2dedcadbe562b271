import type { RxDatabase, RxDocument, RxQuery } from 'rxdb/plugins/core';
import { getCollection, purgeRemovedDocuments } from '../../../database/collection-definition';
import type { Cryptography } from '../../../ports/cryptography';
import type { FileStore } from '../../../ports/file-store';
import type { Photo } from '../../../ports/photos';
import { scanCollection, type Scan, type ScanContent } from './collections';

export interface ScanRepository {
  /** Newest first. */
  queryScans(): RxQuery<Scan, RxDocument<Scan>[]>;
  queryScan(id: string): RxQuery<Scan, RxDocument<Scan> | null>;
  findScanByBarcode(barcode: string): Promise<Scan | undefined>;
  /** Replaces an earlier scan that has the same barcode. */
  saveScan(content: ScanContent & { photo?: Photo }): Promise<Scan>;
  updateScan(id: string, changes: Partial<ScanContent>): Promise<void>;
  /** Also deletes the image file. */
  deleteScan(id: string): Promise<void>;
}

function getImagePath(id: string): string {
  return `scans/${id}.jpg`;
}

export function createScanRepository(
  database: RxDatabase,
  fileStore: FileStore,
  cryptography: Cryptography,
): ScanRepository {
  const collection = getCollection(database, scanCollection);

  async function deleteScan(id: string): Promise<void> {
    // The file is deleted first, so that a failure leaves a row from which the user can try again.
    await fileStore.deleteFile(getImagePath(id));
    const document = await collection.findOne(id).exec();
    await document?.incrementalRemove();
    await purgeRemovedDocuments(collection);
  }

  async function deleteReplacedScans({ id, barcode }: Scan): Promise<void> {
    if (barcode === undefined) return;
    const documents = await collection.find({ selector: { barcode, id: { $ne: id } } }).exec();
    for (const document of documents) await deleteScan(document.id);
  }

  return {
    queryScans: () => collection.find({ sort: [{ createdAt: 'desc' }, { id: 'desc' }] }),
    queryScan: (id) => collection.findOne(id),
    async findScanByBarcode(barcode) {
      const query = collection.findOne({ selector: { barcode }, sort: [{ createdAt: 'desc' }] });
      return (await query.exec())?.toMutableJSON();
    },
    async saveScan({ photo, ...content }) {
      const id = cryptography.createUuid();
      const scan = {
        ...content,
        id,
        imagePath: photo && getImagePath(id),
        createdAt: new Date().toISOString(),
      };
      if (photo) await fileStore.writeFile(getImagePath(id), photo.base64);
      try {
        await collection.insert(scan);
      } catch (error) {
        await fileStore.deleteFile(getImagePath(id));
        throw error;
      }
      await deleteReplacedScans(scan);
      return scan;
    },
    async updateScan(id, changes) {
      const document = await collection.findOne(id).exec(true);
      await document.incrementalPatch(changes);
    },
    deleteScan,
  };
}
