import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeBilling } from '../../dev/fakes/billing';
import { ApiError } from '../../src/ports/api-error';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const BUY_BUTTON = 'Buy 50 gems for £0.99';

/** A new install, whose balance is the first daily grant of 10 gems. */
async function renderStore(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: '/store', ...options });
  await screen.findByText('10 gems');
  return { ...app, billing: app.dependencies.billing as FakeBilling };
}

async function buyDuringServerOutage() {
  const app = await renderStore({ deviceState: { nextFailure: 'store_unavailable' } });
  await pressButton(BUY_BUTTON);
  await screen.findByText(/Your payment is safe/);
  return app;
}

afterEach(() => {
  jest.useRealTimers();
});

describe('buying a pack', () => {
  it('credits the gems and finishes the transaction', async () => {
    const { billing } = await renderStore();

    await pressButton(BUY_BUTTON);

    await screen.findByText('50 gems were added. Thank you!');
    expect(screen.getByText('60 gems')).toBeOnTheScreen();
    expect(await billing.getUnfinishedTransactions()).toEqual([]);
  });

  it('credits the count that the server verified', async () => {
    await renderStore({
      purchaseVerifier: { verifyPurchase: async () => ({ productId: 'gems_50', gems: 100 }) },
    });

    await pressButton(BUY_BUTTON);

    expect(await screen.findByText('110 gems')).toBeOnTheScreen();
  });

  it('opens one purchase for a double tap', async () => {
    const { billing } = await renderStore();
    const requestPurchase = jest.spyOn(billing, 'requestPurchase');
    const button = await screen.findByRole('button', { name: BUY_BUTTON });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText(/were added/);
    expect(requestPurchase).toHaveBeenCalledTimes(1);
  });

  it('reports the credit when a recovery redeems the purchase before the sheet closes', async () => {
    const { billing, device } = await renderStore();
    const { requestPurchase } = billing;
    let closeSheet = () => {};
    jest.spyOn(billing, 'requestPurchase').mockImplementation(async (productId) => {
      const outcome = await requestPurchase(productId);
      await new Promise<void>((resolve) => (closeSheet = resolve));
      return outcome;
    });
    await pressButton(BUY_BUTTON);
    await act(async () => device.setState({ isOnline: false }));
    await act(async () => device.setState({ isOnline: true }));
    await screen.findByText('60 gems');

    await act(async () => closeSheet());

    await waitFor(() => expect(device.getState().hapticEffects).toContain('success'));
    expect(screen.queryByText(/no gems were added/)).not.toBeOnTheScreen();
  });

  it('adds nothing when the user cancels', async () => {
    const { billing } = await renderStore();
    billing.setSheetResponse('cancelled');

    await pressButton(BUY_BUTTON);

    await screen.findByText('Purchase cancelled. You were not charged.');
    expect(screen.getByText('10 gems')).toBeOnTheScreen();
  });

  it.each(['pending', 'deferred'] as const)(
    'credits a %s purchase only once it is approved',
    async (response) => {
      const { billing } = await renderStore();
      billing.setSheetResponse(response);
      await pressButton(BUY_BUTTON);
      await screen.findByText(/waiting for approval or payment/);
      expect(screen.getByText('10 gems')).toBeOnTheScreen();

      await act(async () => billing.approvePurchases());

      expect(await screen.findByText('60 gems')).toBeOnTheScreen();
      expect(screen.queryByText(/waiting for approval or payment/)).toBeNull();
    },
  );

  it('neither credits nor finishes a rejected purchase', async () => {
    const { billing } = await renderStore({ deviceState: { nextFailure: 'purchase_rejected' } });

    await pressButton(BUY_BUTTON);

    await screen.findByText(/did not confirm this purchase/);
    expect(screen.getByText('10 gems')).toBeOnTheScreen();
    expect(await billing.getUnfinishedTransactions()).toHaveLength(1);
  });

  it('finishes a purchase that another install redeemed, without crediting it', async () => {
    const { billing } = await renderStore({ deviceState: { nextFailure: 'purchase_settled' } });

    await pressButton(BUY_BUTTON);

    await screen.findByText(/already delivered or refunded/);
    expect(screen.getByText('10 gems')).toBeOnTheScreen();
    expect(await billing.getUnfinishedTransactions()).toEqual([]);
  });

  it('loads the packs on retry after the store was unreachable', async () => {
    const { device } = await renderStore({ deviceState: { isOnline: false } });
    await screen.findByText(/packs could not be loaded/);
    await act(async () => device.setState({ isOnline: true }));

    await pressButton('Try again');

    expect(await screen.findAllByRole('button', { name: /^Buy/ })).toHaveLength(3);
  });
});

describe('an unfinished purchase', () => {
  it('is credited at the next launch', async () => {
    const { restartApp } = await buyDuringServerOutage();

    await restartApp('/store');

    expect(await screen.findByText('60 gems')).toBeOnTheScreen();
  });

  it('keeps its notice after a restart while the server is down', async () => {
    const verifyPurchase = jest.fn().mockRejectedValue(new ApiError('unreachable'));
    const { restartApp } = await renderStore({ purchaseVerifier: { verifyPurchase } });
    await pressButton(BUY_BUTTON);
    await screen.findByText(/Your payment is safe/);

    await restartApp('/store');

    expect(await screen.findByText(/Your payment is safe/)).toBeOnTheScreen();
  });

  it('is credited without any action when the server returns', async () => {
    jest.useFakeTimers();
    await buyDuringServerOutage();

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(await screen.findByText('60 gems')).toBeOnTheScreen();
    expect(screen.queryByText(/Your payment is safe/)).toBeNull();
  });

  it('is credited on reconnect', async () => {
    const { device } = await buyDuringServerOutage();

    await act(async () => device.setState({ isOnline: false }));
    await act(async () => device.setState({ isOnline: true }));

    expect(await screen.findByText('60 gems')).toBeOnTheScreen();
  });

  it('is credited by Restore purchases', async () => {
    await buyDuringServerOutage();

    await pressButton('Restore purchases');

    expect(await screen.findByText('50 gems were added. Thank you!')).toBeOnTheScreen();
  });

  it('is not credited again after a crash between crediting and finishing', async () => {
    const { billing, restartApp } = await renderStore();
    jest.spyOn(billing, 'finishTransaction').mockReturnValueOnce(new Promise(() => undefined));
    await pressButton(BUY_BUTTON);
    await screen.findByText('60 gems');

    await restartApp('/store');

    await waitFor(async () => expect(await billing.getUnfinishedTransactions()).toEqual([]));
    expect(await screen.findByText('60 gems')).toBeOnTheScreen();
  });
});

it('says so when there is nothing to restore', async () => {
  await renderStore({ route: '/store?restore=1' });

  expect(await screen.findByText(/No unfinished purchases were found/)).toBeOnTheScreen();
});

it('grants 10 gems when the app stays open past midnight', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 50) });
  await renderStore();

  await act(() => jest.advanceTimersByTimeAsync(11 * 60_000));

  expect(await screen.findByText('20 gems')).toBeOnTheScreen();
});
