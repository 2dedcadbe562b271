import type { ZodType } from 'zod';

/** False for an event that a newer server added. `schema` is a union discriminated by `nameKey`. */
export function isKnownEvent(schema: ZodType, nameKey: string, eventName: unknown): boolean {
  const { error } = schema.safeParse({ [nameKey]: eventName });
  return !error?.issues.some(({ path }) => path[0] === nameKey);
}
