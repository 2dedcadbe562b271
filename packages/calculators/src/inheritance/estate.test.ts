import { expect, it } from 'vitest';
import { settleEstate } from './estate';

it.each([
  ['pays a bequest of a third', '600', '3000', '6000', false],
  ['caps a larger bequest at a third of what the debts leave', '600', '5000', '6000', true],
  ['leaves nothing when the debts exceed the assets', '20000', '0', '0', false],
])('%s', (_title, debts, bequest, expectedNetEstate, isBequestCapped) => {
  const settlement = settleEstate({ assets: '10000', funeralCosts: '400', debts, bequest }, 2);

  expect(settlement.netEstate.toString()).toBe(expectedNetEstate);
  expect(settlement.isBequestCapped).toBe(isBequestCapped);
});
