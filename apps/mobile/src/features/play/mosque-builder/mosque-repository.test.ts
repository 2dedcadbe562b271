import fc from 'fast-check';
import { createLibsqlConnection } from '../../../../dev/harness/libsql-connection';
import { nodeCryptography } from '../../../../dev/harness/node-cryptography';
import { createGrid, seedCity } from '../../../../test/mosque-grids';
import { createDatabase } from '../../../database/create-database';
import { createSqliteStorage } from '../../../database/sqlite-storage';
import { CENTRAL_PLOT, HOUSING_BLOCKS, isPlaced, PLOTS } from './city-plan';
import { mosqueCollection } from './collections';
import { getMosqueRepository } from './mosque-repository';

const DRAFT_IDS = ['draft-0', 'draft-1', 'draft-2'];
const DRAFT_GRID = createGrid('MA.....');

/** Opening a database closes the previous one. */
async function createCity(mosqueCount: number) {
  const database = await createDatabase(
    {
      databaseStorage: createSqliteStorage(() => createLibsqlConnection()),
      cryptography: nodeCryptography,
    },
    [mosqueCollection],
  );
  await seedCity(database, mosqueCount);
  const repository = getMosqueRepository(database);
  for (const id of DRAFT_IDS) await repository.saveDesign({ id, name: id, grid: DRAFT_GRID });
  return repository;
}

async function listMosques(repository) {
  const documents = await repository.queryMosques().exec();
  return documents.map((document) => document.toJSON());
}

const writeArbitrary = fc.record({
  method: fc.constantFrom('placeMosque', 'placeMosque', 'moveMosque', 'deleteMosque'),
  id: fc.constantFrom(...DRAFT_IDS, 'mosque-0', 'mosque-1'),
  plot: fc.constantFrom(...PLOTS),
});

it('never overwrites a mosque in a full or almost full city, even with concurrent writes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: PLOTS.length - 2, max: PLOTS.length }),
      fc.array(writeArbitrary, { minLength: 2, maxLength: 10 }),
      async (mosqueCount, writes) => {
        const repository = await createCity(mosqueCount);
        const untouchedMosques = (await listMosques(repository)).filter(
          ({ id }) => !writes.some((write) => write.id === id),
        );

        await Promise.allSettled(
          writes.map(({ method, id, plot }) => repository[method](id, plot)),
        );

        const mosques = await listMosques(repository);
        const plotKeys = mosques.filter(isPlaced).map(({ cityX, cityY }) => `${cityX},${cityY}`);
        expect(new Set(plotKeys).size).toBe(plotKeys.length);
        expect(mosques).toEqual(expect.arrayContaining(untouchedMosques));
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

it('changes nothing when a draft is placed in a full city', async () => {
  const repository = await createCity(PLOTS.length);
  const expectedMosques = await listMosques(repository);

  expect(await repository.placeMosque('draft-0')).toBe('city_full');
  expect(await listMosques(repository)).toEqual(expectedMosques);
});

it('gives the plot of a deleted mosque to the next draft', async () => {
  const repository = await createCity(PLOTS.length);

  await repository.deleteMosque('mosque-7');
  await repository.placeMosque('draft-0');

  expect((await repository.queryMosque('draft-0').exec()).toJSON()).toMatchObject(PLOTS[7]);
});

it('does not move a mosque that is placed twice', async () => {
  const repository = await createCity(0);

  await Promise.all([repository.placeMosque('draft-0'), repository.placeMosque('draft-0')]);

  expect((await repository.queryMosque('draft-0').exec()).toJSON()).toMatchObject(CENTRAL_PLOT);
});

it.each([
  ['an occupied plot', PLOTS[1]],
  ['a housing block', HOUSING_BLOCKS[0]],
  ['a position outside the city', { cityX: -1, cityY: 0 }],
])('rejects a move to %s', async (_, plot) => {
  const repository = await createCity(2);

  await expect(repository.moveMosque('mosque-0', plot)).rejects.toThrow('plot must be free');
});

it('keeps the last of several overlapping saves', async () => {
  const repository = await createCity(0);

  await Promise.all(
    ['N', 'Nu', 'Nur'].map((name) => repository.saveDesign({ id: 'new', name, grid: DRAFT_GRID })),
  );

  expect((await repository.queryMosque('new').exec()).name).toBe('Nur');
});
