import { EMPTY_WALLET } from './wallet';
import {
  addPurchaseClaim,
  chargeGems,
  creditPurchase,
  getFreeCallSecondsRemaining,
  grantDailyGems,
  recordFreeCallSeconds,
  refundHold,
  settleHold,
} from './wallet-transitions';

describe('grantDailyGems', () => {
  it.each([
    ['the same day twice', ['2027-01-07', '2027-01-07'], 10],
    [
      'a clock set back and forward again',
      ['2027-01-07', '2027-01-08', '2027-01-07', '2027-01-08'],
      20,
    ],
    ['earlier days', ['2027-01-07', '2027-01-05', '2027-01-06'], 10],
    ['much earlier days', ['2027-01-07', '2026-12-01', '2026-11-30', '2027-01-07'], 10],
    ['two days after a wrong clock', ['2027-01-07', '2037-01-07', '2027-01-08', '2027-01-09'], 30],
    ['a wrong clock at first launch', ['2037-01-07', '2027-01-07', '2027-01-08'], 20],
    ['a return after a week', ['2027-01-07', '2027-01-14'], 20],
  ])('grants only for later dates, given %s', (_scenario, dates, expectedBalance) => {
    expect(dates.reduce(grantDailyGems, EMPTY_WALLET).gems).toBe(expectedBalance);
  });
});

describe('chargeGems', () => {
  it('refuses more than the balance', () => {
    expect(chargeGems({ ...EMPTY_WALLET, gems: 3 }, 5)).toBeUndefined();
  });

  it.each([0, -1, 0.5, NaN])('throws for %d gems', (gems) => {
    expect(() => chargeGems(EMPTY_WALLET, gems)).toThrow('gems must be a positive integer');
  });
});

it('refunds nothing for a settled hold', () => {
  const wallet = { ...EMPTY_WALLET, holds: [{ id: 'image', gems: 5 }] };

  expect(refundHold(settleHold(wallet, 'image'), 'image').gems).toBe(0);
});

describe('purchase claims', () => {
  const claim = { transactionId: '1', installId: 'first' };
  const wallet = addPurchaseClaim(EMPTY_WALLET, claim);

  it('keeps the install ID of the first attempt', () => {
    expect(addPurchaseClaim(wallet, { ...claim, installId: 'second' }).purchaseClaims).toEqual([
      claim,
    ]);
  });

  it('removes the claim when the purchase is credited', () => {
    const purchase = { transactionId: '1', productId: 'gems_50', gems: 50, createdAt: '' };

    expect(creditPurchase(wallet, purchase).purchaseClaims).toEqual([]);
  });
});

describe('free call time', () => {
  const wallet = recordFreeCallSeconds(EMPTY_WALLET, '2027-01-07', 100);

  it.each([
    [30, 50],
    [200, 0],
  ])('after 100 and then %i seconds leaves %i', (seconds, expectedSeconds) => {
    const usedWallet = recordFreeCallSeconds(wallet, '2027-01-07', seconds);

    expect(getFreeCallSecondsRemaining(usedWallet, '2027-01-07')).toBe(expectedSeconds);
  });

  it('renews on the next day', () => {
    expect(getFreeCallSecondsRemaining(wallet, '2027-01-08')).toBe(180);
  });

  it('does not renew when the clock is set back', () => {
    const nextDayWallet = recordFreeCallSeconds(wallet, '2027-01-08', 10);

    expect(getFreeCallSecondsRemaining(nextDayWallet, '2027-01-07')).toBe(80);
  });
});
