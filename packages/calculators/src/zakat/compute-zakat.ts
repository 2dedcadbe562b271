import type { School } from '@companion/contracts/school';
import { Fraction, getMaximum, ZERO } from '../fractions';
import { ASSET_KINDS, listAssets, type Asset, type AssetKind } from './assets';
import { METALS } from './metals';
import { computeNisabRatio, sumValues } from './nisab';
import type { ZakatInput } from './zakat-input';

const ZAKAT_RATE = new Fraction(1, 40);

export type ZakatRule = AssetKind | 'debts' | 'combining';

export interface ZakatLine {
  kind: AssetKind;
  value: Fraction;
  status: 'counted' | 'exempt' | 'belowNisab';
}

export interface ZakatResult {
  lines: ZakatLine[];
  deductedDebts: Fraction;
  /** The counted lines less `deductedDebts`. */
  chargedWealth: Fraction;
  /** Exact. `roundZakatDue` gives the amount to pay. */
  zakatDue: Fraction;
}

function isExempt(kind: AssetKind, school: School): boolean {
  if (kind === 'jewellery') return school !== 'hanafi';
  return kind === 'moneyLent' && school === 'maliki';
}

function computeDeductedDebts({ amounts }: ZakatInput, school: School): Fraction {
  if (school === 'shafii') return ZERO;
  const debts = new Fraction(amounts.debts);
  return school === 'maliki' ? getMaximum(ZERO, debts.sub(amounts.spareProperty)) : debts;
}

/** Each pool must reach the nisab by itself. Only the Shafi'i school, which deducts no debts, has two. */
function groupIntoPools(assets: Asset[], { nisabMetal }: ZakatInput, school: School): Asset[][] {
  if (school !== 'shafii') return [assets];
  return METALS.map((metal) => assets.filter((asset) => (asset.metal ?? nisabMetal) === metal));
}

/** `input` must satisfy `zakatInputSchema`. The wealth is taken to have been held for a lunar year. */
export function computeZakat(input: ZakatInput, school: School): ZakatResult {
  const assets = listAssets(input, school);
  const zakatableAssets = assets.filter(({ kind }) => !isExempt(kind, school));
  const deductedDebts = computeDeductedDebts(input, school);
  const computeNetValue = (pool: Asset[]): Fraction =>
    getMaximum(ZERO, sumValues(pool).sub(deductedDebts));

  function reachesNisab(pool: Asset[]): boolean {
    if (pool.length === 0) return false;
    const partAfterDebts = computeNetValue(pool).div(sumValues(pool));
    return computeNisabRatio(pool, input, school).mul(partAfterDebts).gte(1);
  }
  const countedAssets = groupIntoPools(zakatableAssets, input, school).filter(reachesNisab).flat();
  const chargedWealth = computeNetValue(countedAssets);

  function getStatus(kind: AssetKind): ZakatLine['status'] {
    if (isExempt(kind, school)) return 'exempt';
    return countedAssets.some((asset) => asset.kind === kind) ? 'counted' : 'belowNisab';
  }
  const lines = ASSET_KINDS.map((kind) => ({
    kind,
    value: sumValues(assets.filter((asset) => asset.kind === kind)),
    status: getStatus(kind),
  }));

  return {
    lines: lines.filter(({ value }) => value.gt(0)),
    deductedDebts,
    chargedWealth,
    zakatDue: chargedWealth.mul(ZAKAT_RATE),
  };
}

/** Rounds up, so that the payment never falls short. `decimalCount` is the currency's. */
export function roundZakatDue({ zakatDue }: ZakatResult, decimalCount: number): Fraction {
  return zakatDue.ceil(decimalCount);
}

/** The rules by which `other`, another school's result for the same input, differs from `result`. */
export function listDifferingRules(result: ZakatResult, other: ZakatResult): ZakatRule[] {
  if (result.zakatDue.equals(other.zakatDue)) return [];
  const rules = result.lines.flatMap(({ kind, status }, index): ZakatRule[] => {
    const otherStatus = other.lines[index]?.status;
    if (status === otherStatus) return [];
    return status === 'exempt' || otherStatus === 'exempt' ? [kind] : ['combining'];
  });
  if (!result.deductedDebts.equals(other.deductedDebts)) rules.push('debts');
  return [...new Set(rules)];
}
