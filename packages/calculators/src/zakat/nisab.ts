import type { School } from '@companion/contracts/school';
import { Fraction, getMaximum, sumFractions } from '../fractions';
import { getPricePerGram, type Asset } from './assets';
import type { Metal } from './metals';
import type { ZakatInput } from './zakat-input';

/** 20 mithqals of gold and 200 dirhams of silver, by the estimates that the library gives. */
const HANAFI_NISAB_GRAMS = { gold: '87.48', silver: '612.36' };
const MAJORITY_NISAB_GRAMS = { gold: '85', silver: '595' };

/** `value` is zero when the price of `metal` was not entered. */
export function computeNisab(
  metal: Metal,
  input: ZakatInput,
  school: School,
): { grams: Fraction; value: Fraction } {
  const grams = new Fraction(
    (school === 'hanafi' ? HANAFI_NISAB_GRAMS : MAJORITY_NISAB_GRAMS)[metal],
  );
  return { grams, value: grams.mul(getPricePerGram(metal, input)) };
}

export function sumValues(assets: Asset[]): Fraction {
  return sumFractions(assets.map(({ value }) => value));
}

/** Returns how many times `assets` together contain the nisab. */
export function computeNisabRatio(assets: Asset[], input: ZakatInput, school: School): Fraction {
  function computeWeightRatio(metal: Metal): Fraction {
    const weights = assets.filter((asset) => asset.metal === metal).map(({ grams }) => grams);
    return sumFractions(weights).div(computeNisab(metal, input, school).grams);
  }
  const goldRatio = computeWeightRatio('gold');
  const silverRatio = computeWeightRatio('silver');

  if (school === 'hanafi') {
    // Gold alone is weighed. Mixed wealth is valued, in silver if it includes any.
    if (assets.every(({ metal }) => metal === 'gold')) return goldRatio;
    const nisab = computeNisab(silverRatio.gt(0) ? 'silver' : input.nisabMetal, input, school);
    return getMaximum(goldRatio, silverRatio, sumValues(assets).div(nisab.value));
  }

  const money = sumValues(assets.filter(({ metal }) => metal === undefined));
  const moneyRatio = money.div(computeNisab(input.nisabMetal, input, school).value);
  return sumFractions([goldRatio, silverRatio, moneyRatio]);
}
