import { schoolSchema, type School } from '@companion/contracts/school';
import { z } from 'zod';

/** What a result is computed from. The result itself is never stored. */
export interface Calculation<Input> {
  id: string;
  /** An ISO 8601 timestamp. */
  calculatedAt: string;
  /** An ISO 4217 code. */
  currency: string;
  /** The school that was shown when the calculation was saved. */
  school?: School;
  input: Input;
}

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export function createCalculationSchema<Input>(
  inputSchema: z.ZodType<Input>,
): z.ZodType<Calculation<Input>> {
  return z.object({
    id: z.string(),
    calculatedAt: z.iso.datetime(),
    currency: currencySchema,
    school: schoolSchema.optional(),
    input: inputSchema,
  });
}
