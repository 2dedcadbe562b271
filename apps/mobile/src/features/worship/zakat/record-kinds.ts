import { createCalculationSchema, type Calculation } from '@companion/calculators/calculation';
import { zakatInputSchema, type ZakatInput } from '@companion/calculators/zakat/zakat-input';
import { defineRecordKind } from '../../../database/records';

export type ZakatCalculation = Calculation<ZakatInput>;

/** By calculation ID. */
export const zakatCalculationKind = defineRecordKind({
  name: 'zakatCalculation',
  schema: createCalculationSchema(zakatInputSchema),
});
