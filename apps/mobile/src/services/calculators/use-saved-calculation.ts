import type { Calculation } from '@companion/calculators/calculation';
import type { RecordKind } from '../../database/records/record-kind';
import { useRecord } from '../../database/records';

export type CalculationKind<Input> = RecordKind<Calculation<Input>>;

/** Returns the record `id` only if it holds this `currency` and `input`. */
export function useSavedCalculation<Input>(
  kind: CalculationKind<Input>,
  { id, currency, input }: { id: string; currency: string; input: Input | undefined },
): Calculation<Input> | undefined {
  const saved = useRecord(kind, id)?.value;
  const isUnchanged =
    saved?.currency === currency && JSON.stringify(saved.input) === JSON.stringify(input);
  return isUnchanged ? saved : undefined;
}
