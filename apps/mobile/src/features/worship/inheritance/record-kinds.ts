import { createCalculationSchema, type Calculation } from '@companion/calculators/calculation';
import { estateSchema } from '@companion/calculators/inheritance/estate';
import { heirCountsSchema } from '@companion/calculators/inheritance/heirs';
import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';

export const inheritanceInputSchema = z.object({
  heirCounts: heirCountsSchema,
  estate: estateSchema,
});
export type InheritanceCalculation = Calculation<z.infer<typeof inheritanceInputSchema>>;

/** By calculation ID. */
export const inheritanceCalculationKind = defineRecordKind({
  name: 'inheritanceCalculation',
  schema: createCalculationSchema(inheritanceInputSchema),
});
