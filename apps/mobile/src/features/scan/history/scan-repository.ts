import { getSeverity } from '@companion/halal/rule-schema';
import type { RxDatabase, RxDocument, RxQuery } from 'rxdb/plugins/core';
import { getCollection, purgeRemovedDocuments } from '../../../database/collection-definition';
import type { Cryptography } from '../../../ports/cryptography';
import type { FileStore } from '../../../ports/file-store';
import type { Photo } from '../../../ports/photos';
import { isIncompleteScan, scanCollection, type Scan, type ScanContent } from './collections';

export interface ScanRepository {
  /** Newest first. */
  queryScans(): RxQuery<Scan, RxDocument<Scan>[]>;
  queryScan(id: string): RxQuery<Scan, RxDocument<Scan> | null>;
  /** The newest scan, unless it is incomplete and no stricter than the complete one before it. */
  findScanByBarcode(barcode: string): Promise<Scan | undefined>;
  /** Replaces an earlier scan that has the same barcode, but never a complete by an incomplete one. */
  saveScan(content: ScanContent & { photo?: Photo }): Promise<Scan>;
  updateScan(id: string, changes: Partial<ScanContent>): Promise<void>;
  /** Also deletes the image file. */
  deleteScan(id: string): Promise<void>;
}

function getImagePath(id: string): string {
  return `scans/${id}.jpg`;
}

function selectCurrentScan([newest, previous]: Scan[]): Scan | undefined {
  if (!newest?.verdict || !previous?.verdict || !isIncompleteScan(newest)) return newest;
  return getSeverity(newest.verdict) > getSeverity(previous.verdict) ? newest : previous;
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

  async function deleteReplacedScans(scan: Scan): Promise<void> {
    const { id, barcode } = scan;
    if (barcode === undefined) return;
    const documents = await collection.find({ selector: { barcode, id: { $ne: id } } }).exec();
    for (const document of documents) {
      const isKept = isIncompleteScan(scan) && !isIncompleteScan(document.toMutableJSON());
      if (!isKept) await deleteScan(document.id);
    }
  }

  return {
    queryScans: () => collection.find({ sort: [{ createdAt: 'desc' }, { id: 'desc' }] }),
    queryScan: (id) => collection.findOne(id),
    async findScanByBarcode(barcode) {
      const query = collection.find({ selector: { barcode }, sort: [{ createdAt: 'desc' }] });
      return selectCurrentScan((await query.exec()).map((document) => document.toMutableJSON()));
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
