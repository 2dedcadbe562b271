import pLimit from 'p-limit';
import type { RxDatabase, RxDocument, RxQuery } from 'rxdb';
import { getCollection, purgeRemovedDocuments } from '../../../database/collection-definition';
import { isAtPosition, isPlaced, listFreePlots, type CityPosition } from './city-plan';
import { mosqueCollection, type Mosque, type MosqueDesign } from './collections';

export interface MosqueRepository {
  /** Drafts and placed mosques, most recently changed first. */
  queryMosques(): RxQuery<Mosque, RxDocument<Mosque>[]>;
  queryMosque(id: string): RxQuery<Mosque, RxDocument<Mosque> | null>;
  /** Creates a draft, or updates a mosque without moving it. */
  saveDesign(design: MosqueDesign): Promise<void>;
  /** Gives a draft the free plot nearest to the centre. In a full city it remains a draft. */
  placeMosque(id: string): Promise<'placed' | 'city_full'>;
  /** Rejects unless `plot` is free. */
  moveMosque(id: string, plot: CityPosition): Promise<void>;
  deleteMosque(id: string): Promise<void>;
}

function createMosqueRepository(database: RxDatabase): MosqueRepository {
  const collection = getCollection(database, mosqueCollection);
  // RxDB has no transaction, so the queue keeps two writes from taking the same free plot.
  const enqueueWrite = pLimit(1);

  function queryMosques(): RxQuery<Mosque, RxDocument<Mosque>[]> {
    return collection.find({ sort: [{ updatedAt: 'desc' }, { id: 'desc' }] });
  }

  async function updateMosque(id: string, changes: Partial<Mosque>): Promise<void> {
    const mosque = await collection.findOne(id).exec(true);
    await mosque.incrementalPatch({ ...changes, updatedAt: new Date().toISOString() });
  }

  return {
    queryMosques,
    queryMosque: (id) => collection.findOne(id),
    saveDesign: (design) =>
      enqueueWrite(async () => {
        if (await collection.findOne(design.id).exec()) await updateMosque(design.id, design);
        else await collection.insert({ ...design, updatedAt: new Date().toISOString() });
      }),
    placeMosque: (id) =>
      enqueueWrite(async () => {
        const mosques = await queryMosques().exec();
        if (mosques.some((mosque) => mosque.id === id && isPlaced(mosque))) return 'placed';
        const [plot] = listFreePlots(mosques);
        if (!plot) return 'city_full';
        await updateMosque(id, plot);
        return 'placed';
      }),
    moveMosque: (id, plot) =>
      enqueueWrite(async () => {
        const otherMosques = (await queryMosques().exec()).filter((mosque) => mosque.id !== id);
        if (!listFreePlots(otherMosques).some((freePlot) => isAtPosition(freePlot, plot))) {
          throw new Error(`plot must be free, received cityX ${plot.cityX}, cityY ${plot.cityY}`);
        }
        await updateMosque(id, plot);
      }),
    deleteMosque: (id) =>
      enqueueWrite(async () => {
        const mosque = await collection.findOne(id).exec();
        await mosque?.remove();
        await purgeRemovedDocuments(collection);
      }),
  };
}

const repositories = new WeakMap<RxDatabase, MosqueRepository>();

/** Returns one repository per database, because all screens must share its write queue. */
export function getMosqueRepository(database: RxDatabase): MosqueRepository {
  const repository = repositories.get(database) ?? createMosqueRepository(database);
  repositories.set(database, repository);
  return repository;
}
