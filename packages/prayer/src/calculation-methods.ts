/** Names of factories in adhan's `CalculationMethod`. */
export const CALCULATION_METHODS = [
  'MuslimWorldLeague',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'NorthAmerica',
  'MoonsightingCommittee',
  'Singapore',
  'Turkey',
  'Dubai',
  'Kuwait',
  'Qatar',
] as const;
export type CalculationMethod = (typeof CALCULATION_METHODS)[number];

const COUNTRY_CODES_BY_METHOD: Partial<Record<CalculationMethod, string[]>> = {
  UmmAlQura: ['SA', 'YE'],
  Egyptian: ['EG', 'SD', 'LY', 'SY', 'LB'],
  Karachi: ['PK', 'IN', 'BD', 'AF'],
  NorthAmerica: ['US', 'CA'],
  Singapore: ['SG', 'MY', 'ID', 'BN'],
  Turkey: ['TR'],
  Dubai: ['AE'],
  Kuwait: ['KW'],
  Qatar: ['QA'],
};

export function getDefaultMethod(countryCode: string): CalculationMethod {
  return (
    CALCULATION_METHODS.find((method) => COUNTRY_CODES_BY_METHOD[method]?.includes(countryCode)) ??
    'MuslimWorldLeague'
  );
}
