import { createLibsqlConnection } from '../../../../dev/harness/libsql-connection';
import { nodeCryptography } from '../../../../dev/harness/node-cryptography';
import { seedWallet } from '../../../../test/seed-wallet';
import { createDatabase } from '../../../database/create-database';
import { createSqliteStorage } from '../../../database/sqlite-storage';
import { createWalletRepository, FREE_CALL_SECONDS_PER_DAY } from '../../../services/wallet';
import { walletCollection } from '../../../services/wallet/collections';
import { canAffordCall, createCallMeter } from './call-meter';

let database;
afterEach(() => database.close());

/** Each step of a call is its elapsed seconds or a turn's status. Today's free time is used. */
async function runCalls(gems, calls) {
  const databaseStorage = createSqliteStorage(createLibsqlConnection);
  database = await createDatabase({ databaseStorage, cryptography: nodeCryptography }, [
    walletCollection,
  ]);
  await seedWallet(database, { gems });
  const wallet = createWalletRepository(database);
  await wallet.recordFreeCallSeconds(FREE_CALL_SECONDS_PER_DAY);
  for (const steps of calls) {
    const meter = createCallMeter(wallet);
    for (const step of steps) {
      await (typeof step === 'number' ? meter.billElapsedTime(step) : meter.recordTurnStatus(step));
    }
  }
  return wallet;
}

it.each([
  ['a minute in which every turn failed', 0, [[0, 'failed', 20, 'failed']]],
  ['a failure after an answer', 1, [[0, 'answered', 20, 'failed']]],
  ['an answer after a failure', 1, [[0, 'failed', 20, 'answered']]],
  ['an answered minute and a failed one', 1, [[0, 'answered', 70, 'failed']]],
  ['a failed turn that spans two minutes', 0, [[0, 45, 'started', 75, 'failed']]],
  ['a silent minute and a failed one', 1, [[0, 70, 'started', 'failed']]],
  [
    'a redial within the paid minute',
    1,
    [
      [0, 20],
      [0, 39],
    ],
  ],
  [
    'a redial that outlasts the paid minute',
    2,
    [
      [0, 20],
      [0, 40],
    ],
  ],
  [
    'a redial whose turns fail',
    0,
    [
      [0, 20],
      [0, 'failed'],
    ],
  ],
])('for %s charges %i gems', async (_title, expectedCost, calls) => {
  const wallet = await runCalls(5, calls);

  expect((await wallet.getWallet()).gems).toBe(5 - expectedCost);
});

it.each([
  [20, true],
  [60, false],
])(
  'after %i seconds of the last gem’s minute, a redial is possible: %s',
  async (seconds, expectedResult) => {
    const wallet = await runCalls(1, [[0, seconds]]);

    expect(await canAffordCall(wallet)).toBe(expectedResult);
  },
);
