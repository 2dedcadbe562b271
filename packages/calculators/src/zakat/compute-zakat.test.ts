import { SCHOOLS } from '@companion/contracts/school';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { computeZakat, listDifferingRules, roundZakatDue } from './compute-zakat';
import { EMPTY_AMOUNTS, zakatInputSchema } from './zakat-input';

function createInput(amounts, holdings = [], options = {}) {
  return zakatInputSchema.parse({
    amounts: { ...EMPTY_AMOUNTS, ...amounts },
    holdings: holdings.map((holding) => ({
      metal: 'gold',
      unit: 'gram',
      hallmark: '1000',
      isWorn: false,
      ...holding,
    })),
    prices: { gold: '100', silver: '1' },
    priceUnit: 'gram',
    nisabMetal: 'silver',
    ...options,
  });
}

it.each([
  ['no wealth', createInput({}), '0 0 0 0'],
  [
    'decimals that binary floats round',
    createInput({ cash: '1000.1', shares: '0.2' }),
    '25.0075 25.0075 25.0075 25.0075',
  ],
  ['cash just below the nisab', createInput({ cash: '594.99' }), '0 0 0 0'],
  ['cash at the majority nisab', createInput({ cash: '595' }), '0 14.875 14.875 14.875'],
  [
    'cash below the gold nisab',
    createInput({ cash: '8000' }, [], { nisabMetal: 'gold' }),
    '0 0 0 0',
  ],
  ['worn jewellery', createInput({}, [{ weight: '100', isWorn: true }]), '250 0 0 0'],
  ['gold alone below its nisab', createInput({}, [{ weight: '50' }]), '0 0 0 0'],
  [
    '7.5 tola of gold',
    createInput({}, [{ weight: '7.5', unit: 'tola' }]),
    '218.7 218.7 218.7 218.7',
  ],
  [
    'a price by the bhori',
    createInput({}, [{ weight: '10', unit: 'bhori' }], { priceUnit: 'bhori' }),
    '25 25 25 25',
  ],
  ['100 g of 18-carat gold', createInput({}, [{ weight: '100', hallmark: '18' }]), '187.5 0 0 0'],
  ['100 g of 9-carat gold', createInput({}, [{ weight: '100', hallmark: '9' }]), '0 0 0 0'],
  ['a little gold and cash', createInput({ cash: '100' }, [{ weight: '10' }]), '27.5 0 0 0'],
  [
    'half the nisab of each metal',
    createInput({}, [{ weight: '42.5' }, { metal: 'silver', weight: '297.5' }]),
    '113.6875 113.6875 0 113.6875',
  ],
  ['debts', createInput({ cash: '4000', debts: '1000' }), '75 75 100 75'],
  [
    'debts that leave less than the nisab',
    createInput({ cash: '4000', debts: '3500' }),
    '0 0 100 0',
  ],
  [
    'debts and spare property',
    createInput({ cash: '4000', debts: '1000', spareProperty: '600' }),
    '75 90 100 75',
  ],
  ['money lent', createInput({ moneyLent: '4000' }), '100 0 100 100'],
])(
  "computes the Hanafi, Maliki, Shafi'i and Hanbali zakat on %s",
  (_name, input, expectedAmounts) => {
    const amounts = SCHOOLS.map((school) => computeZakat(input, school).zakatDue.toString());

    expect(amounts.join(' ')).toBe(expectedAmounts);
  },
);

it('rounds the amount to pay up', () => {
  const result = computeZakat(createInput({ cash: '1000.01' }), 'hanafi');

  expect(roundZakatDue(result, 2).toString()).toBe('25.01');
});

it('names the rules by which two schools differ', () => {
  const input = createInput({ cash: '4000', debts: '100' }, [
    { weight: '10' },
    { weight: '5', isWorn: true },
  ]);

  const rules = listDifferingRules(computeZakat(input, 'hanafi'), computeZakat(input, 'shafii'));

  expect(rules).toEqual(['combining', 'jewellery', 'debts']);
});

it('rejects a holding whose metal has no price', () => {
  expect(() => createInput({}, [{ weight: '10' }], { prices: { gold: '0', silver: '1' } })).toThrow(
    'prices must be > 0',
  );
});

it('never lowers the zakat when cash is added', () => {
  const amount = fc.nat(2000);
  fc.assert(
    fc.property(
      amount,
      amount,
      amount,
      fc.nat(120),
      fc.constantFrom(...SCHOOLS),
      (cash, addedCash, debts, grams, school) => {
        const computeDue = (total) =>
          computeZakat(
            createInput({ cash: String(total), debts: String(debts) }, [{ weight: String(grams) }]),
            school,
          ).zakatDue;

        expect(computeDue(cash + addedCash).gte(computeDue(cash))).toBe(true);
      },
    ),
  );
});
