import fc from 'fast-check';
import { createFakeFileStore } from '../dev/fakes/file-store';
import { createDatabase } from '../src/database/create-database';
import { createSqliteStorage } from '../src/database/sqlite-storage';
import { generatedImageCollection } from '../src/features/image-studio/collections';
import { createGalleryRepository } from '../src/features/image-studio/gallery-repository';
import { resolveHold, resolveInterruptedHolds } from '../src/features/image-studio/resolve-holds';
import { walletCollection } from '../src/services/wallet/collections';
import { getPaidCallSeconds } from '../src/services/wallet/paid-call-minute';
import { createWalletRepository } from '../src/services/wallet/wallet-repository';
import type { DatabaseStorage } from '../src/ports/database-storage';
import { createLibsqlConnection } from '../dev/harness/libsql-connection';
import { nodeCryptography } from '../dev/harness/node-cryptography';

/** The balance as a sum over what has happened, independent of the wallet's running total. */
class WalletModel {
  grantedDays = new Set<number>();
  transactionIds = new Set<string>();
  chargeCount = 0;
  images = new Map<string, 'held' | 'saved' | 'refunded'>();

  getBalance() {
    const paidImageCount = [...this.images.values()].filter((state) => state !== 'refunded').length;
    return (
      10 * this.grantedDays.size +
      7 * this.transactionIds.size -
      5 * paidImageCount -
      this.chargeCount
    );
  }

  refundIfHeld(imageId: string) {
    if (this.images.get(imageId) === 'held') this.images.set(imageId, 'refunded');
  }
}

async function launchSession(databaseStorage: DatabaseStorage) {
  const database = await createDatabase({ databaseStorage, cryptography: nodeCryptography }, [
    walletCollection,
    generatedImageCollection,
  ]);
  const session = {
    database,
    walletRepository: createWalletRepository(database),
    galleryRepository: createGalleryRepository(database, createFakeFileStore(new Map())),
  };
  await resolveInterruptedHolds(session);
  return session;
}

type Session = Awaited<ReturnType<typeof launchSession>>;
/** `index` selects among a few days, transactions or recent images, so that repeats are common. */
type Action = (session: Session, model: WalletModel, index: number) => Promise<void>;

function runTwiceConcurrently(operation: () => Promise<unknown>) {
  return Promise.all([operation(), operation()]);
}

function getRecentImageId(model: WalletModel, index: number) {
  return String(model.images.size - 1 - (index % 2));
}

const ACTIONS: Record<string, Action> = {
  async grant({ walletRepository }, model, index) {
    jest.setSystemTime(new Date(2027, 0, 1 + index, 12));
    await runTwiceConcurrently(() => walletRepository.grantDailyGems());
    if (index > Math.max(...model.grantedDays)) model.grantedDays.add(index);
  },
  async purchase({ walletRepository }, model, index) {
    const purchase = { transactionId: String(index), productId: 'test', gems: 7, createdAt: '' };
    await runTwiceConcurrently(() => walletRepository.creditPurchase(purchase));
    model.transactionIds.add(purchase.transactionId);
  },
  async charge({ walletRepository }, model) {
    const hasPaidTime = getPaidCallSeconds(await walletRepository.getWallet()) > 0;
    await runTwiceConcurrently(() => walletRepository.spendPaidCallSeconds(60));
    // Two minutes pass, and a third begins.
    model.chargeCount += Math.min(hasPaidTime ? 2 : 3, model.getBalance());
  },
  async hold({ walletRepository }, model) {
    const id = String(model.images.size);
    await runTwiceConcurrently(() =>
      walletRepository.holdGems({ id, owner: 'image-studio', gems: 5 }),
    );
    if (model.getBalance() >= 5) model.images.set(id, 'held');
  },
  async saveImage({ galleryRepository }, model, index) {
    const id = getRecentImageId(model, index);
    if (model.images.get(id) !== 'held') return;
    await galleryRepository.saveImage({ id, prompt: 'Tiles', style: 'geometric' }, '');
    model.images.set(id, 'saved');
  },
  async settleOrRefund(session, model, index) {
    const id = getRecentImageId(model, index);
    await runTwiceConcurrently(() => resolveHold(session, id));
    model.refundIfHeld(id);
  },
};

const step = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  index: fc.nat(3),
  isFollowedByRestart: fc.constantFrom(false, false, true),
});

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setTimeout', 'nextTick', 'setImmediate'] }));
afterAll(() => jest.useRealTimers());

it.each([
  ['some steps', false],
  ['every step', true],
])('keeps the balance of the model with a restart after %s', async (_restarts, alwaysRestarts) => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 30 }),
    async (steps) => {
      const storage = createSqliteStorage(createLibsqlConnection);
      const model = new WalletModel();
      let session = await launchSession(storage);

      for (const { actionName, index, isFollowedByRestart } of steps) {
        await ACTIONS[actionName]?.(session, model, index);
        if (alwaysRestarts || isFollowedByRestart) {
          await session.database.close();
          session = await launchSession(storage);
          for (const imageId of model.images.keys()) model.refundIfHeld(imageId);
        }
        expect((await session.walletRepository.getWallet()).gems).toBe(model.getBalance());
      }
      await session.database.close();
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 30 });
});

it("leaves another feature's hold open at a restart", async () => {
  const storage = createSqliteStorage(createLibsqlConnection);
  const hold = { id: 'minute', owner: 'call', gems: 1 };
  const { walletRepository } = await launchSession(storage);
  await walletRepository.grantDailyGems();
  await walletRepository.holdGems(hold);

  const session = await launchSession(storage);

  expect(await session.walletRepository.getWallet()).toMatchObject({ gems: 9, holds: [hold] });
});
