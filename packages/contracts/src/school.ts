import { z } from 'zod';

export const SCHOOLS = ['hanafi', 'maliki', 'shafii', 'hanbali'] as const;
export const schoolSchema = z.enum(SCHOOLS);
export type School = z.infer<typeof schoolSchema>;

export const SCHOOL_PREFERENCES = ['all', ...SCHOOLS] as const;
export const schoolPreferenceSchema = z.enum(SCHOOL_PREFERENCES);
export type SchoolPreference = z.infer<typeof schoolPreferenceSchema>;

export function mapSchools<Value>(getValue: (school: School) => Value): Record<School, Value> {
  const entries = SCHOOLS.map((school) => [school, getValue(school)]);
  return Object.fromEntries(entries) as Record<School, Value>;
}
