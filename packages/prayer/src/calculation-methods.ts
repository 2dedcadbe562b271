import type { TwilightRule } from './twilight-rules';
import type { TimeName } from './prayer-names';

export const CALCULATION_METHODS = [
  'MuslimWorldLeague',
  'MoonsightingCommittee',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'Bangladesh',
  'Malaysia',
  'Indonesia',
  'Singapore',
  'Morocco',
  'Turkey',
  'France18',
  'France12',
  'NorthAmerica',
  'Dubai',
  'Kuwait',
  'Qatar',
] as const;
export type CalculationMethod = (typeof CALCULATION_METHODS)[number];

export interface MethodDefinition {
  /** The sun's depression below the horizon in degrees, as is `ishaAngle`. */
  fajrAngle: number;
  ishaAngle: number;
  /** Minutes after Maghrib. It takes the place of `ishaAngle`. */
  ishaDelay?: { usual: number; ramadan: number };
  offsetMinutes: Partial<Record<TimeName, number>>;
  twilightRule?: TwilightRule;
}

/**
 * The offsets of Bangladesh, Malaysia, Indonesia, Morocco and Diyanet in Europe are fitted to the
 * authorities' timetables; half a minute reproduces their rounding. France's angles are by
 * convention, and the other methods have adhan's values.
 */
const DEFINITIONS: Record<CalculationMethod, MethodDefinition> = {
  MuslimWorldLeague: { fajrAngle: 18, ishaAngle: 17, offsetMinutes: { dhuhr: 1 } },
  MoonsightingCommittee: {
    fajrAngle: 18,
    ishaAngle: 18,
    offsetMinutes: { dhuhr: 5, maghrib: 3 },
    twilightRule: 'moonsighting',
  },
  UmmAlQura: {
    fajrAngle: 18.5,
    ishaAngle: 18,
    ishaDelay: { usual: 90, ramadan: 120 },
    offsetMinutes: {},
  },
  Egyptian: { fajrAngle: 19.5, ishaAngle: 17.5, offsetMinutes: { dhuhr: 1 } },
  Karachi: { fajrAngle: 18, ishaAngle: 18, offsetMinutes: { dhuhr: 1 } },
  Bangladesh: { fajrAngle: 18, ishaAngle: 18, offsetMinutes: { dhuhr: 1, maghrib: 2 } },
  Malaysia: {
    fajrAngle: 18,
    ishaAngle: 18,
    offsetMinutes: { fajr: 1, dhuhr: 2.5, asr: 1.5, maghrib: 1.5, isha: 1 },
  },
  Indonesia: {
    fajrAngle: 20,
    ishaAngle: 18,
    offsetMinutes: { fajr: 2.5, dhuhr: 3.5, asr: 2.5, maghrib: 3.5, isha: 2.5 },
  },
  Singapore: {
    fajrAngle: 20,
    ishaAngle: 18,
    offsetMinutes: { fajr: 0.5, sunrise: 0.5, dhuhr: 1.5, asr: 0.5, maghrib: 0.5, isha: 0.5 },
  },
  Morocco: { fajrAngle: 19, ishaAngle: 17, offsetMinutes: { fajr: -0.5, dhuhr: 5, maghrib: 6 } },
  Turkey: {
    fajrAngle: 18,
    ishaAngle: 17,
    offsetMinutes: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
  },
  France18: { fajrAngle: 18, ishaAngle: 17, offsetMinutes: { dhuhr: 1 } },
  France12: { fajrAngle: 12, ishaAngle: 12, offsetMinutes: { dhuhr: 1 } },
  NorthAmerica: { fajrAngle: 15, ishaAngle: 15, offsetMinutes: { dhuhr: 1 } },
  Dubai: {
    fajrAngle: 18.2,
    ishaAngle: 18.2,
    offsetMinutes: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 },
  },
  Kuwait: { fajrAngle: 18, ishaAngle: 17.5, offsetMinutes: {} },
  Qatar: { fajrAngle: 18, ishaAngle: 18, ishaDelay: { usual: 90, ramadan: 90 }, offsetMinutes: {} },
};

const DIYANET_EUROPE_MIN_LATITUDE = 45;
const DIYANET_EUROPE: MethodDefinition = {
  fajrAngle: 18,
  ishaAngle: 16,
  offsetMinutes: { ...DEFINITIONS.Turkey.offsetMinutes, maghrib: 8 },
  twilightRule: 'diyanet',
};

export function getMethodDefinition(method: CalculationMethod, latitude: number): MethodDefinition {
  return method === 'Turkey' && latitude >= DIYANET_EUROPE_MIN_LATITUDE
    ? DIYANET_EUROPE
    : DEFINITIONS[method];
}

const COUNTRY_CODES_BY_METHOD: Partial<Record<CalculationMethod, string[]>> = {
  MoonsightingCommittee: ['GB'],
  UmmAlQura: ['SA', 'YE'],
  Egyptian: ['EG', 'SD', 'LY', 'SY', 'LB'],
  Karachi: ['PK', 'IN', 'AF'],
  Bangladesh: ['BD'],
  Malaysia: ['MY'],
  Indonesia: ['ID'],
  Singapore: ['SG', 'BN'],
  Morocco: ['MA', 'EH'],
  Turkey: ['TR'],
  // Of France's two conventions, this one starts the fast earlier.
  France18: ['FR'],
  NorthAmerica: ['US', 'CA'],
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
