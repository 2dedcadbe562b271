import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createBilling } from './billing';

jest.mock('expo-iap', () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    DuplicatePurchase: 'duplicate-purchase',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const library = iap as unknown as Record<keyof typeof iap, jest.Mock>;
const isIos = Platform.OS === 'ios';
const purchase = {
  id: '2001',
  productId: 'gems_50',
  purchaseToken: 'token',
  purchaseState: 'purchased',
};
const transaction = {
  transactionId: isIos ? '2001' : 'token',
  store: isIos ? 'app_store' : 'google_play',
  productId: 'gems_50',
  purchaseToken: 'token',
  isPending: false,
};

function emitEvent(registerListener: jest.Mock, event: object) {
  registerListener.mock.calls.forEach(([listener]) => listener(event));
}

beforeEach(() => {
  jest.resetAllMocks();
  library.initConnection.mockResolvedValue(true);
  library.getAvailablePurchases.mockResolvedValue(isIos ? [] : [purchase]);
  library.getPendingTransactionsIOS.mockResolvedValue(isIos ? [purchase] : []);
});

it("returns the store's localized prices", async () => {
  library.fetchProducts.mockResolvedValue([{ id: 'gems_50', displayPrice: '0,99 €', price: 0.99 }]);

  expect(await createBilling().fetchProducts(['gems_50'])).toEqual([
    { productId: 'gems_50', displayPrice: '0,99 €' },
  ]);
});

it('lists unfinished consumables', async () => {
  expect(await createBilling().getUnfinishedTransactions()).toEqual([transaction]);
});

it('reports a transaction that is replayed while connecting', async () => {
  library.initConnection.mockImplementation(async () =>
    emitEvent(library.purchaseUpdatedListener, purchase),
  );
  const billing = createBilling();
  const listener = jest.fn();
  billing.subscribe(listener);

  await billing.getUnfinishedTransactions();

  expect(listener.mock.calls).toEqual([[transaction]]);
});

it('connects again after a failed connection', async () => {
  library.initConnection.mockRejectedValueOnce(new Error('billing-unavailable'));
  const billing = createBilling();

  await expect(billing.getUnfinishedTransactions()).rejects.toThrow('billing-unavailable');

  expect(await billing.getUnfinishedTransactions()).toEqual([transaction]);
});

it('finishes a transaction as a consumable', async () => {
  const billing = createBilling();
  await billing.getUnfinishedTransactions();

  await billing.finishTransaction(transaction.transactionId);

  expect(library.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: true });
});

describe('requestPurchase', () => {
  it.each([
    ['purchased', false],
    ['pending', true],
  ])('returns the %s transaction that the listener receives', async (purchaseState, isPending) => {
    library.requestPurchase.mockImplementation(async () => {
      setTimeout(() => emitEvent(library.purchaseUpdatedListener, { ...purchase, purchaseState }));
      return isIos ? null : [];
    });

    expect(await createBilling().requestPurchase('gems_50')).toEqual({
      status: 'created',
      transaction: { ...transaction, isPending },
    });
  });

  it('returns a transaction whose listener event is suppressed', async () => {
    library.requestPurchase.mockResolvedValue(isIos ? purchase : [purchase]);

    expect(await createBilling().requestPurchase('gems_50')).toEqual({
      status: 'created',
      transaction,
    });
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'deferred'],
    ['already-owned', 'already_owned'],
  ])('maps the error %s to %s', async (code, status) => {
    library.requestPurchase.mockImplementation(async () =>
      emitEvent(library.purchaseErrorListener, { code }),
    );

    expect(await createBilling().requestPurchase('gems_50')).toEqual({ status });
  });

  it('rejects for any other error', async () => {
    library.requestPurchase.mockRejectedValue({ code: 'network-error' });

    await expect(createBilling().requestPurchase('gems_50')).rejects.toEqual({
      code: 'network-error',
    });
  });
});
