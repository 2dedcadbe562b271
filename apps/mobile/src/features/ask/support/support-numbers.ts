import { z } from 'zod';
import crisisLineFile from './content/crisis-lines.json';
import emergencyNumberFile from './content/emergency-numbers.json';

/** As dialled within its country, in groups of digits. */
const phoneNumberSchema = z.string().regex(/^\d+( \d+)*$/);

const crisisLineSchema = z.object({
  countryCodes: z.array(z.string().length(2)),
  name: z.string(),
  phoneNumber: phoneNumberSchema,
  /** False when a source gives opening hours, or no reliable one gives any. */
  isAlwaysOpen: z.boolean(),
  sources: z.array(z.string()).min(1),
});

const emergencyNumbersSchema = z.object({
  source: z.string(),
  byCountryCode: z.record(z.string().length(2), phoneNumberSchema),
});

const CRISIS_LINES = z.array(crisisLineSchema).parse(crisisLineFile);
const EMERGENCY_NUMBERS = emergencyNumbersSchema.parse(emergencyNumberFile).byCountryCode;

export const SUPPORTED_COUNTRY_CODES = Object.keys(EMERGENCY_NUMBERS);

interface SupportNumbers {
  emergencyNumber?: string;
  crisisLine?: z.infer<typeof crisisLineSchema>;
}

export function getSupportNumbers(countryCode: string | undefined): SupportNumbers {
  if (countryCode === undefined) return {};
  return {
    emergencyNumber: EMERGENCY_NUMBERS[countryCode],
    crisisLine: CRISIS_LINES.find(({ countryCodes }) => countryCodes.includes(countryCode)),
  };
}
