import type { Calculation } from '@companion/calculators/calculation';
import { useLocalSearchParams } from 'expo-router';
import type { CalculationKind } from './use-saved-calculation';

/** A calculation travels between screens as a route parameter, so that only Save stores it. */
export function createCalculationParams(calculation: Calculation<unknown>): {
  calculation: string;
} {
  return { calculation: JSON.stringify(calculation) };
}

/** Returns undefined when the route has no valid calculation. */
export function useCalculationParams<Input>(
  kind: CalculationKind<Input>,
): Calculation<Input> | undefined {
  const { calculation } = useLocalSearchParams<{ calculation?: string }>();
  if (calculation === undefined) return undefined;
  try {
    return kind.schema.parse(JSON.parse(calculation));
  } catch {
    return undefined;
  }
}
